import {LIMITS} from '@heemfolio/contract';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MediaTroubleProps} from '../../components/photos/MediaTrouble';
import {RoomCard} from '../../components/photos/RoomCard';
import {RoomOverlay, type RoomView} from '../../components/photos/RoomOverlay';
import {RoomSuggestions} from '../../components/photos/RoomSuggestions';
import {Text} from '../../components/ui/Text';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useDevice} from '../../hooks/useDevice';
import {useDraftRooms} from '../../hooks/useDraftRooms';
import {useDraftSection} from '../../hooks/useDraftSection';
import {usePhotoIntake} from '../../hooks/usePhotoIntake';
import type {ScreenProps} from '../../navigation/types';
import type {DraftRoom} from '../../types/draft.types';
import {mediaProblemOf} from '../../utils/mediaProblem';

export function PhotosStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Wizard'>['navigation']>();
  const {camera, gallery} = useDevice();
  const [{type}] = useDraftSection(draftId, 'property');
  const {rooms, edit} = useDraftRooms(draftId);
  const intake = usePhotoIntake(draftId);
  const [troubles, setTroubles] = useState<Record<string, MediaTroubleProps>>({});
  const [overlay, setOverlay] = useState<{roomId: string; view: RoomView} | null>(null);
  const overlaidRoom = rooms.find(room => room.id === overlay?.roomId);

  const isLand = type === 'land';
  const needsPlot = isLand && rooms.length === 0;
  useEffect(() => {
    if (needsPlot) {
      edit.add({name: t('terms.roomType.plot'), roomType: 'plot'});
    }
  }, [needsPlot, edit, t]);

  function report({id}: DraftRoom, trouble: MediaTroubleProps) {
    setTroubles(others => ({...others, [id]: trouble}));
  }

  async function openCamera(room: DraftRoom) {
    const answer = await camera.requestPermission();
    report(room, {cameraTrouble: answer === 'granted' ? null : answer});
    if (answer === 'granted') {
      navigation.navigate('RoomCamera', {draftId, roomId: room.id});
    }
  }

  async function openGallery(room: DraftRoom) {
    const placesLeft = LIMITS.photosPerRoom - room.photos.length - intake.waitingIn(room.id);
    try {
      report(room, {problems: await intake.add(room.id, await gallery.pick(placesLeft))});
    } catch (error) {
      report(room, {problems: [mediaProblemOf(error)]});
    }
  }

  function blocker(): string | undefined {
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
    <WizardFrame
      frame={frame}
      title={t(isLand ? 'photos.landTitle' : 'photos.title')}
      blocker={blocker()}>
      <Text className="-mt-1.5">{t(isLand ? 'photos.landIntro' : 'photos.intro')}</Text>
      {rooms.map(room => (
        <RoomCard
          key={room.id}
          room={room}
          waiting={intake.waitingIn(room.id)}
          trouble={troubles[room.id]}
          onCamera={() => void openCamera(room)}
          onGallery={() => void openGallery(room)}
          onOpen={index => setOverlay({roomId: room.id, view: index})}
          onOptions={() => setOverlay({roomId: room.id, view: 'options'})}
        />
      ))}
      {rooms.length < LIMITS.rooms && (
        <RoomSuggestions type={type} rooms={rooms} onAdd={edit.add} />
      )}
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
    </WizardFrame>
  );
}
