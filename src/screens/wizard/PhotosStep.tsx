import {LIMITS} from '@heemfolio/contract';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {MediaTroubleProps} from '../../components/photos/MediaTrouble';
import {RoomCard} from '../../components/photos/RoomCard';
import {RoomOverlay, type RoomView} from '../../components/photos/RoomOverlay';
import {RoomSuggestions} from '../../components/photos/RoomSuggestions';
import {listColumn} from '../../components/ui/Screen';
import {WizardFooter} from '../../components/wizard/WizardFooter';
import type {StepProps} from '../../components/wizard/WizardFrame';
import {WizardTitle} from '../../components/wizard/WizardTitle';
import {useDevice} from '../../hooks/useDevice';
import {useDraftRooms, type RoomDetails} from '../../hooks/useDraftRooms';
import {useDraftSection} from '../../hooks/useDraftSection';
import {usePhotoIntake} from '../../hooks/usePhotoIntake';
import type {ScreenProps} from '../../navigation/types';
import type {DraftRoom} from '../../types/draft.types';

const INITIAL_ROOM_COUNT = 3;
/** In viewport heights. Rooms outside it are unmounted, which frees their decoded thumbnails. */
const RENDER_WINDOW_SIZE = 7;

export function PhotosStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Wizard'>['navigation']>();
  const {camera} = useDevice();
  const [{type}] = useDraftSection(draftId, 'property');
  const {rooms, edit} = useDraftRooms(draftId);
  const intake = usePhotoIntake(draftId);
  const [errorsByRoom, setErrorsByRoom] = useState<Record<string, MediaTroubleProps>>({});
  const [overlay, setOverlay] = useState<{roomId: string; view: RoomView} | null>(null);
  const overlaidRoom = rooms.find(room => room.id === overlay?.roomId);

  const listRef = useRef<FlatList<DraftRoom>>(null);
  const addedRoomIndex = useRef<number | null>(null);
  const animated = !useReducedMotion();

  const isLand = type === 'land';
  const needsPlot = isLand && rooms.length === 0;
  useEffect(() => {
    if (needsPlot) {
      edit.add({name: t('terms.roomType.plot'), roomType: 'plot'});
    }
  }, [needsPlot, edit, t]);

  function addRoom(details: RoomDetails) {
    addedRoomIndex.current = rooms.length;
    edit.add(details);
  }

  function scrollToAddedRoom(room: DraftRoom, index: number) {
    if (index === addedRoomIndex.current) {
      addedRoomIndex.current = null;
      // The list records the cell's offset after the card's own layout event.
      requestAnimationFrame(() => listRef.current?.scrollToItem({item: room, animated}));
    }
  }

  function showErrors({id}: DraftRoom, errors: MediaTroubleProps) {
    setErrorsByRoom(previous => ({...previous, [id]: errors}));
  }

  async function openCamera(room: DraftRoom) {
    const answer = await camera.requestPermission();
    showErrors(room, {cameraTrouble: answer === 'granted' ? null : answer});
    if (answer === 'granted') {
      navigation.navigate('RoomCamera', {draftId, roomId: room.id});
    }
  }

  async function openGallery(room: DraftRoom) {
    showErrors(room, {problems: await intake.addFromGallery(room.id)});
  }

  function getBlocker(): string | undefined {
    const emptyRoom = rooms.find(room => room.photos.length === 0);
    if (intake.isBusy) {
      return t('photos.preparing');
    }
    if (rooms.length === 0) {
      return t('photos.needRoom');
    }
    return (
      emptyRoom &&
      (rooms.length === 1 ? t('photos.needPhoto') : t('photos.emptyRoom', {name: emptyRoom.name}))
    );
  }

  return (
    <>
      <FlatList
        // Resets the scroll offset when the first room replaces the suggestion tiles.
        key={rooms.length === 0 ? 'empty' : 'filled'}
        ref={listRef}
        data={rooms}
        onScrollToIndexFailed={() => listRef.current?.scrollToEnd({animated})}
        initialNumToRender={INITIAL_ROOM_COUNT}
        maxToRenderPerBatch={INITIAL_ROOM_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={listColumn}
        ListHeaderComponent={
          <WizardTitle
            title={t(isLand ? 'photos.landTitle' : 'photos.title')}
            intro={t(isLand ? 'photos.landIntro' : 'photos.intro')}
          />
        }
        renderItem={({item: room, index}) => (
          <View onLayout={() => scrollToAddedRoom(room, index)}>
            <RoomCard
              room={room}
              pendingCount={intake.countPendingPhotos(room.id)}
              errors={errorsByRoom[room.id]}
              isGalleryLoading={room.id === intake.galleryRoomId}
              onCamera={() => void openCamera(room)}
              onGallery={() => void openGallery(room)}
              onOpen={index => setOverlay({roomId: room.id, view: index})}
              onOptions={() => setOverlay({roomId: room.id, view: 'options'})}
              onRemove={isLand && rooms.length === 1 ? undefined : () => edit.remove(room)}
            />
          </View>
        )}
        ListFooterComponent={
          rooms.length < LIMITS.rooms ? (
            <RoomSuggestions type={type} rooms={rooms} onAdd={addRoom} />
          ) : null
        }
      />
      <WizardFooter frame={frame} blocker={getBlocker()} />
      {overlay && overlaidRoom && (
        <RoomOverlay
          view={overlay.view}
          room={overlaidRoom}
          rooms={rooms}
          edit={edit}
          onShow={view => setOverlay({...overlay, view})}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
