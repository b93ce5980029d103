import {LIMITS} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../ui/Button';
import {ChipChoice} from '../ui/ChipChoice';
import {Sheet, type SheetProps} from '../ui/Sheet';
import {TextField} from '../ui/TextField';

interface OwnerRequestSheetProps<Choice> extends SheetProps {
  choiceLabel: string;
  options: {value: Choice; label: string}[];
  busy: boolean;
  onSend(choice: Choice, note: string | null): void;
}

/** A choice, which the owner reads in their own language, and the expert's words beside it. */
export function OwnerRequestSheet<Choice>({
  choiceLabel,
  options,
  busy,
  onSend,
  ...sheet
}: OwnerRequestSheetProps<Choice>) {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<Choice | null>(null);
  const [note, setNote] = useState('');
  return (
    <Sheet {...sheet}>
      <ChipChoice label={choiceLabel} options={options} value={choice} onChange={setChoice} />
      <TextField
        multiline
        label={t('common.optional', {label: t('expert.documents.note')})}
        aside={`${note.length} / ${LIMITS.noteLength}`}
        maxLength={LIMITS.noteLength}
        value={note}
        onChangeText={setNote}
      />
      <Button
        label={t('expert.documents.send')}
        busy={busy}
        disabled={choice === null}
        onPress={() => choice !== null && onSend(choice, note.trim() || null)}
      />
    </Sheet>
  );
}
