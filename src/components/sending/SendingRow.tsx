import type {UploadState} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useFailureText} from '../../hooks/useFailureText';
import {useFormat} from '../../hooks/useFormat';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {documentIcons, type IconName} from '../../theme/icons';
import type {ColorName} from '../../theme/tokens';
import type {SendingItem, UploadTarget} from '../../types/queue.types';
import {MediaImage} from '../media/MediaImage';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';

const MARKS: Record<UploadState, {name: IconName; color: ColorName}> = {
  local: {name: 'clock-outline', color: 'muted'},
  uploading: {name: 'cloud-upload-outline', color: 'navy-light'},
  uploaded: {name: 'check-circle', color: 'teal'},
  failed: {name: 'alert-circle', color: 'error'},
};

interface SendingRowProps {
  item: SendingItem;
  /** It may be left out while it waits, not only once it has failed. */
  isOptional: boolean;
  onRetry(): void;
  onReplace(name: string): void;
  onDrop(name: string): void;
}

function useItemName(target: UploadTarget): string {
  const {t} = useTranslation();
  const documentName = useDocumentName();
  if (target.kind === 'photo') {
    return t('file.openPhoto', {room: target.roomName, position: target.position});
  }
  return target.kind === 'document' ? documentName(target) : t('sending.report');
}

function Picture({target}: {target: UploadTarget}) {
  if (target.kind === 'photo') {
    return (
      <MediaImage
        source={{kind: 'local', path: target.thumbnailPath}}
        className="h-11 w-11 rounded-thumb"
      />
    );
  }
  return (
    <IconDisc
      tone="neutral"
      icon={target.kind === 'document' ? documentIcons[target.docType] : 'file-check-outline'}
    />
  );
}

export function SendingRow({item, isOptional, onRetry, onReplace, onDrop}: SendingRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const failureText = useFailureText();
  const isLargeText = useIsLargeText();
  const name = useItemName(item.target);
  const spoken = (action: string) => t('sending.actionOn', {action, name});
  const named = (label: string) =>
    ({label, spokenLabel: spoken(label), size: 'small', className: 'max-w-full grow'}) as const;

  return (
    <View className="gap-2 py-2.5">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Picture target={item.target} />}
        <View accessible className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {format.facts(t(`sending.state.${item.state}`), format.bytes(item.sizeBytes))}
          </Text>
        </View>
        {isOptional && item.state === 'local' ? (
          <IconButton
            icon="close"
            tone="bare"
            label={spoken(t('sending.drop'))}
            onPress={() => onDrop(name)}
          />
        ) : (
          <Icon {...MARKS[item.state]} />
        )}
      </View>
      {item.failure && (
        <>
          <Text color="error">{failureText(item.failure)}</Text>
          <View className="flex-row flex-wrap gap-2 pb-1">
            {item.isRefused && item.target.kind !== 'report' && (
              <Button {...named(t('sending.replace'))} onPress={() => onReplace(name)} />
            )}
            <Button
              {...named(t('common.retry'))}
              variant={item.isRefused ? 'secondary' : 'primary'}
              onPress={onRetry}
            />
            {item.canDrop && (
              <Button
                {...named(t('sending.drop'))}
                variant="secondary"
                onPress={() => onDrop(name)}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}
