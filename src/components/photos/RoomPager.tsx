import {LIMITS, faultsOf, textSchema} from '@heemfolio/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RoomEdits} from '../../hooks/useDraftRooms';
import {useFaultText} from '../../hooks/useErrorText';
import type {DraftRoom} from '../../types/draft.types';
import {pagerPhotoOf} from '../../utils/draftMedia';
import {PhotoPager} from '../media/PhotoPager';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {TextButton} from '../ui/TextButton';
import {TextField} from '../ui/TextField';

const captionSchema = textSchema(LIMITS.captionLength);

const SAVE_DEBOUNCE_MS = 1_000;

/** Saves after a pause and on unmount, because each save rewrites the list of all photos. */
function CaptionField({saved, onSave}: {saved: string; onSave(caption: string): void}) {
  const {t} = useTranslation();
  const faultText = useFaultText();
  const [typed, setTyped] = useState(saved);
  const caption = captionSchema.safeParse(typed);
  const [fault] = caption.error ? faultsOf(caption.error) : [];

  function save() {
    if (caption.success && caption.data !== saved) {
      onSave(caption.data);
    }
  }
  const saveLatestCaption = useEffectEvent(save);
  useEffect(() => () => saveLatestCaption(), []);
  useEffect(() => {
    const timer = setTimeout(() => saveLatestCaption(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <TextField
      label={t('common.optional', {label: t('photos.caption')})}
      placeholder={t('photos.captionPlaceholder')}
      error={fault && faultText(fault.code)}
      maxLength={LIMITS.captionLength}
      returnKeyType="done"
      value={typed}
      onChangeText={setTyped}
      onBlur={save}
    />
  );
}

interface RoomPagerProps {
  room: DraftRoom;
  startIndex: number;
  edit: RoomEdits;
  onClose(): void;
}

export function RoomPager({room, startIndex, edit, onClose}: RoomPagerProps) {
  const {t} = useTranslation();
  const [isRemoving, setRemoving] = useState(false);
  return (
    <PhotoPager
      photos={room.photos.map(photo => pagerPhotoOf(photo, room.name))}
      startIndex={startIndex}
      onClose={onClose}
      renderFooter={photo => (
        <>
          <CaptionField
            key={photo.id}
            saved={photo.caption}
            onSave={caption => edit.setCaption(room.id, photo.id, caption)}
          />
          <TextButton
            label={t('photos.removePhoto.action')}
            color="error"
            className="-my-1 self-center"
            onPress={() => setRemoving(true)}
          />
          {isRemoving && (
            <ConfirmSheet
              destructive
              title={t('photos.removePhoto.title')}
              message={t('photos.removePhoto.message')}
              confirmLabel={t('common.remove')}
              onClose={() => setRemoving(false)}
              onConfirm={() => {
                setRemoving(false);
                edit.removePhoto(room.id, photo);
                if (room.photos.length === 1) {
                  onClose();
                }
              }}
            />
          )}
        </>
      )}
    />
  );
}
