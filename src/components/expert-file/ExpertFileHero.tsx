import type {ExpertFile} from '@heemfolio/contract';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMediaFile} from '../../hooks/useMediaFile';
import {photosOf, type FilePhoto} from '../../utils/filePhotos';
import {MediaImage} from '../media/MediaImage';
import {PhotoPager} from '../media/PhotoPager';
import {PhotoPages} from '../media/PhotoPages';
import {Badge} from '../ui/Badge';
import {COLUMN} from '../ui/Screen';
import {Touchable} from '../ui/Touchable';

export const MIN_HERO_HEIGHT = 250;
const MAX_ASPECT_RATIO = 16 / 9;

/** Only the photo in view is fetched in full. */
function HeroPhoto({photo, isInView}: {photo: FilePhoto; isInView: boolean}) {
  const full = useMediaFile(isInView ? photo.source : null);
  return (
    <MediaImage
      source={full.data ? photo.source : photo.thumbnail}
      placeholderIcon="home-outline"
      className="flex-1"
    />
  );
}

export function ExpertFileHero({file}: {file: ExpertFile}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const height = Math.max(MIN_HERO_HEIGHT, useSafeAreaFrame().width / MAX_ASPECT_RATIO);
  const photos = useMemo(() => photosOf(file), [file]);
  const [index, setIndex] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);

  return (
    <View style={{height: height + top}}>
      <PhotoPages
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        renderPhoto={(photo, position, size) => (
          <Touchable
            aria-label={t('expert.enlargePhoto', {room: photo.title})}
            onPress={() => setEnlarged(true)}
            style={size}>
            <HeroPhoto photo={photo} isInView={position === index} />
          </Touchable>
        )}
      />
      <View className={`${COLUMN} pointer-events-none absolute bottom-14 flex-row justify-end`}>
        <Badge
          tone="navy"
          icon="image-multiple-outline"
          label={`${index + 1} / ${photos.length}`}
        />
      </View>
      {isEnlarged && (
        <PhotoPager photos={photos} startIndex={index} onClose={() => setEnlarged(false)} />
      )}
    </View>
  );
}
