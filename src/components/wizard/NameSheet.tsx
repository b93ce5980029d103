import {LIMITS, faultsOf, nameSchema} from '@heemfolio/contract';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFaultText} from '../../hooks/useErrorText';
import {Button} from '../ui/Button';
import {Sheet, type SheetProps} from '../ui/Sheet';
import {TextField} from '../ui/TextField';

interface NameFormProps {
  label: string;
  hint?: string;
  /** Shown until the owner types their own. */
  suggestion?: string;
  onSave(name: string): void;
}

function NameForm({label, hint, suggestion = '', onSave}: NameFormProps) {
  const {t} = useTranslation();
  const faultText = useFaultText();
  const [typed, setTyped] = useState<string | null>(null);
  const [hasTried, setTried] = useState(false);
  const name = nameSchema.safeParse(typed ?? suggestion);
  const [fault] = hasTried && name.error ? faultsOf(name.error) : [];
  const save = () => (name.success ? onSave(name.data) : setTried(true));
  return (
    <>
      <TextField
        label={label}
        hint={hint}
        error={fault && faultText(fault.code)}
        maxLength={LIMITS.nameLength}
        returnKeyType="done"
        selectTextOnFocus
        value={typed ?? suggestion}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}

/** Asks for the name of a room or a document. */
export function NameSheet({
  title,
  onClose,
  children,
  ...form
}: SheetProps & NameFormProps & {children?: ReactNode}) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <NameForm {...form} />
    </Sheet>
  );
}
