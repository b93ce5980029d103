import {parsePostcode} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDraft, useDraftTrouble} from '../../hooks/useDraft';
import {useFormat} from '../../hooks/useFormat';
import {useSending} from '../../hooks/useSending';
import {WIZARD_STEPS} from '../../types/draft.types';
import {FileCard} from '../file/FileCard';
import {SendingBadge} from '../sending/SendingBadge';
import {Badge} from '../ui/Badge';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';

interface DraftRowProps {
  draftId: string;
  onEdit(): void;
  onFollow(): void;
}

/** A file that only this phone has: still being filled in, or submitted and on its way. */
export function DraftRow({draftId, onEdit, onFollow}: DraftRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const draft = useDraft(draftId);
  const trouble = useDraftTrouble(draftId);
  const sending = useSending(draftId);
  if (!draft) {
    return null;
  }

  const {addressLine, locality} = draft.property;
  const postcode = parsePostcode(draft.property.postcode);
  const photo = draft.rooms.find(room => room.photos.length > 0)?.photos[0];
  const heading = {
    cover: photo ? ({kind: 'local', path: photo.thumbnailPath} as const) : null,
    overline: t('terms.status.draft'),
    title: addressLine.trim() || t('owner.noAddress'),
    subtitle: postcode ? format.town({postcode, locality}) : locality,
  };

  if (sending) {
    const progress = t('sending.progress', {sent: sending.sentCount, total: sending.items.length});
    return (
      <FileCard
        {...heading}
        badges={<SendingBadge status={sending.status} />}
        aside={progress}
        onPress={onFollow}>
        <View className="gap-2">
          <ProgressBar fraction={sending.fraction} label={progress} />
          <Text variant="caption">{t(`sending.hint.${sending.status}`)}</Text>
        </View>
      </FileCard>
    );
  }

  const step = t('wizard.progress', {
    position: WIZARD_STEPS.indexOf(draft.step) + 1,
    total: WIZARD_STEPS.length,
  });
  return (
    <FileCard
      {...heading}
      badges={<Badge icon="pencil-outline" label={step} />}
      aside={format.timeOrDay(draft.updatedAt)}
      onPress={onEdit}>
      {trouble && (
        <Text variant="caption" color="error">
          {t(`owner.trouble.${trouble}`)}
        </Text>
      )}
    </FileCard>
  );
}
