import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {MediaSource} from '../../types/media.types';
import {IconButton} from '../ui/IconButton';
import {KeyboardAvoider} from '../ui/KeyboardAvoider';
import {COLUMN} from '../ui/Screen';
import {SheetHost, type SheetHostHandle} from '../ui/SheetHost';
import {Text} from '../ui/Text';
import {Toasts} from '../ui/Toasts';
import {FullPhoto} from './FullPhoto';
import {PhotoPages} from './PhotoPages';
import {Zoomable} from './Zoomable';

interface PagerPhoto {
  id: string;
  title: string;
  caption?: string | null;
  source: MediaSource;
  /** Shown until the photo itself is there. */
  thumbnail?: MediaSource;
}

interface PhotoPagerProps<Photo> {
  photos: readonly Photo[];
  startIndex: number;
  onClose(): void;
  /** Replaces the caption, on a white panel; it may open a sheet. */
  renderFooter?(photo: Photo): ReactNode;
}

/** Full screen for as long as it is rendered. */
export function PhotoPager<Photo extends PagerPhoto>({
  photos,
  startIndex,
  onClose,
  renderFooter,
}: PhotoPagerProps<Photo>) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(startIndex);
  const [isZoomed, setZoomed] = useState(false);
  const index = Math.min(selectedIndex, photos.length - 1);
  const current = photos[index];
  const sheetHost = useRef<SheetHostHandle>(null);
  useAnnouncement(current && t('file.openPhoto', {room: current.title, position: index + 1}));
  if (!current) {
    return null;
  }

  function showPhoto(photoIndex: number) {
    setZoomed(false);
    setSelectedIndex(photoIndex);
  }

  // BackHandler receives no events while an Android Modal is open, so a sheet cannot close itself.
  function handleBackButton() {
    const close = sheetHost.current?.topSheet?.close ?? onClose;
    close();
  }

  return (
    <Modal
      aria-label={current.title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleBackButton}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView>
        <KeyboardAvoider className="bg-navy-deep">
          <SheetHost ref={sheetHost}>
            <View
              className={`${COLUMN} flex-row items-center gap-3 pb-3`}
              style={{paddingTop: top + 16}}>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              <Text
                role="heading"
                variant="heading"
                color="white"
                numberOfLines={2}
                className="flex-1">
                {current.title}
              </Text>
              <IconButton
                icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                label={t(isZoomed ? 'file.zoomOut' : 'file.zoomIn')}
                onPress={() => setZoomed(!isZoomed)}
              />
            </View>
            <PhotoPages
              photos={photos}
              index={index}
              onIndexChange={showPhoto}
              canSwipe={!isZoomed}
              renderPhoto={(photo, position, size) => (
                <Zoomable
                  {...size}
                  isZoomed={isZoomed && position === index}
                  onZoomChange={setZoomed}>
                  <FullPhoto
                    source={photo.source}
                    thumbnail={photo.thumbnail}
                    label={photo.caption || photo.title}
                  />
                </Zoomable>
              )}
            />
            <View className={`${COLUMN} gap-3 py-3`}>
              {current.caption && !renderFooter ? (
                <Text color="white" className="text-center">
                  {current.caption}
                </Text>
              ) : null}
              {photos.length > 1 && (
                <View className="flex-row items-center justify-between">
                  <IconButton
                    icon="chevron-left"
                    label={t('file.previousPhoto')}
                    disabled={index === 0}
                    onPress={() => showPhoto(index - 1)}
                  />
                  <Text variant="label" color="sky">{`${index + 1} / ${photos.length}`}</Text>
                  <IconButton
                    icon="chevron-right"
                    label={t('file.nextPhoto')}
                    disabled={index === photos.length - 1}
                    onPress={() => showPhoto(index + 1)}
                  />
                </View>
              )}
            </View>
            <View
              className={renderFooter ? 'rounded-t-card bg-white' : ''}
              style={{paddingBottom: bottom}}>
              {renderFooter && (
                <View className={`${COLUMN} gap-3 py-4`}>{renderFooter(current)}</View>
              )}
            </View>
          </SheetHost>
        </KeyboardAvoider>
        {/* The Modal covers the root Toasts. */}
        <Toasts />
      </GestureHandlerRootView>
    </Modal>
  );
}
