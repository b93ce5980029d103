import {LIMITS} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../ui/Button';
import {ChipChoice} from '../ui/ChipChoice';
import {TextField} from '../ui/TextField';

interface OwnerRequestFormProps<Choice> {
  choiceLabel: string;
  options: {value: Choice; label: string}[];
  busy: boolean;
  onSend(choice: Choice, note: string | null): void;
}

/** One of `options`, which the owner reads translated, and an optional free-text note. */
export function OwnerRequestForm<Choice>({
  choiceLabel,
  options,
  busy,
  onSend,
}: OwnerRequestFormProps<Choice>) {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<Choice | null>(null);
  const [note, setNote] = useState('');
  return (
    <>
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
    </>
  );
}
