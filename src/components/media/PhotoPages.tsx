import {useEffect, useRef, useState, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';

interface Size {
  width: number;
  height: number;
}

interface PhotoPagesProps<Photo> {
  photos: readonly Photo[];
  index: number;
  onIndexChange(index: number): void;
  canSwipe?: boolean;
  renderPhoto(photo: Photo, position: number, size: Size): ReactElement;
}

/** Fills its parent with one photo at a time, drawing only the neighbours besides. */
export function PhotoPages<Photo extends {id: string}>({
  photos,
  index,
  onIndexChange,
  canSwipe = true,
  renderPhoto,
}: PhotoPagesProps<Photo>) {
  const list = useRef<FlatList<Photo>>(null);
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const {width} = size;
  const shown = useRef({index, width});

  useEffect(() => {
    if (shown.current.index !== index || shown.current.width !== width) {
      shown.current = {index, width};
      list.current?.scrollToOffset({offset: index * width, animated: false});
    }
  }, [index, width]);

  return (
    <View className="flex-1" onLayout={event => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <FlatList
          ref={list}
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={canSwipe}
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={photo => photo.id}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, position) => ({
            index: position,
            length: width,
            offset: position * width,
          })}
          scrollEventThrottle={50}
          onScroll={event => {
            const position = Math.round(event.nativeEvent.contentOffset.x / width);
            if (position !== shown.current.index && photos[position]) {
              shown.current.index = position;
              onIndexChange(position);
            }
          }}
          renderItem={({item, index: position}) =>
            renderPhoto(item, position, {width, height: size.height})
          }
        />
      )}
    </View>
  );
}
