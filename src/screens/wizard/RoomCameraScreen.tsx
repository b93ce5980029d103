import {LIMITS} from '@heemfolio/contract';
import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MediaTrouble} from '../../components/photos/MediaTrouble';
import {ShutterBar} from '../../components/photos/ShutterBar';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {COLUMN, ScreenScroll} from '../../components/ui/Screen';
import {Text} from '../../components/ui/Text';
import type {Shutter} from '../../device/camera';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDevice} from '../../hooks/useDevice';
import {useDraftRooms} from '../../hooks/useDraftRooms';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useMediaProblemText} from '../../hooks/useMediaProblemText';
import {usePhotoIntake} from '../../hooks/usePhotoIntake';
import type {ScreenProps} from '../../navigation/types';
import {groupProblems, type MediaProblem} from '../../utils/mediaProblem';
import {showToast} from '../../utils/showToast';

/** Stays open between shots, which are prepared in the background. */
export function RoomCameraScreen({navigation, route}: ScreenProps<'RoomCamera'>) {
  const {draftId, roomId} = route.params;
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const {Viewfinder} = useDevice().camera;
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const problemText = useMediaProblemText();
  const room = useDraftRooms(draftId).rooms.find(each => each.id === roomId);
  const intake = usePhotoIntake(draftId);
  const shutter = useRef<Shutter>(null);
  const [flash, setFlash] = useState(false);
  const [isCapturing, setCapturing] = useState(false);
  const [isUnavailable, setUnavailable] = useState(false);

  const photoCount = intake.countPhotos(roomId);
  const isRoomFull = photoCount >= LIMITS.photosPerRoom;
  const countLabel = t('photos.count', {taken: photoCount, most: LIMITS.photosPerRoom});
  const isOutdoors = room?.roomType === 'exterior' || room?.roomType === 'plot';
  const advice = t(isOutdoors ? 'photos.camera.outdoors' : 'photos.camera.indoors');
  useAnnouncement(countLabel);

  function showProblems(problems: MediaProblem[]) {
    if (problems.length > 0) {
      showToast('error', groupProblems(problems).map(problemText).join('\n'));
    }
  }

  async function takePhoto() {
    setCapturing(true);
    const uri = await shutter.current?.capture().catch(() => null);
    setCapturing(false);
    showProblems(
      uri ? await intake.addPictures(roomId, [{uri}]) : [{reason: 'unreadable_picture'}],
    );
  }

  return (
    <View
      className="flex-1 gap-3 bg-navy-deep"
      style={{paddingTop: top + 16, paddingBottom: bottom + 16}}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View className={`${COLUMN} flex-row items-center gap-3`}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        <View className="flex-1">
          <Text role="heading" variant="heading" color="white" numberOfLines={1}>
            {room?.name}
          </Text>
          <Text variant="caption" color="sky">
            {countLabel}
          </Text>
        </View>
        <IconButton
          icon={flash ? 'flash' : 'flash-off'}
          tone={flash ? 'gold' : 'neutral'}
          label={t(flash ? 'photos.camera.flashOff' : 'photos.camera.flashOn')}
          onPress={() => setFlash(!flash)}
        />
      </View>
      {isUnavailable ? (
        <ScreenScroll>
          <View className="grow justify-center gap-3">
            <MediaTrouble cameraTrouble="unavailable" />
            <Button
              label={t('documents.source.gallery.title')}
              variant="accent"
              disabled={isRoomFull}
              onPress={() => void intake.addFromGallery(roomId).then(showProblems)}
            />
            <Button
              label={t('common.retry')}
              variant="onNavy"
              onPress={() => setUnavailable(false)}
            />
          </View>
        </ScreenScroll>
      ) : (
        <>
          <View className="flex-1 overflow-hidden bg-black">
            <Viewfinder
              ref={shutter}
              isActive={isFocused}
              flash={flash}
              onUnavailable={() => setUnavailable(true)}
            />
            {isCapturing && <View className="absolute inset-0 bg-black/50" />}
          </View>
          {(isRoomFull || !isLargeText) && (
            <Text color="white" className={`${COLUMN} text-center`}>
              {isRoomFull ? t('photos.camera.full', {most: LIMITS.photosPerRoom}) : advice}
            </Text>
          )}
        </>
      )}
      <ShutterBar
        latest={room?.photos.at(-1)}
        canShoot={!isCapturing && !isUnavailable && !isRoomFull}
        onShoot={() => void takePhoto()}
        onDone={navigation.goBack}
      />
    </View>
  );
}
