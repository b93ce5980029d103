import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy,
  onConfirm,
  ...sheet
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text>{message}</Text>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
