import {LIMITS, parseDay} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/ui/ChipChoice';
import {TextField} from '../../components/ui/TextField';
import {FoldingCard} from '../../components/wizard/FoldingCard';
import {ReasonTiles} from '../../components/wizard/ReasonTiles';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useFormat} from '../../hooks/useFormat';
import {useSectionForm} from '../../hooks/useSectionForm';
import {situationFaults} from '../../utils/situationForm';

export function ReasonStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {form, values, textField, blockerAmong} = useSectionForm(
    draftId,
    'situation',
    situationFaults,
  );
  const [showsMore, setShowsMore] = useState(
    Boolean(values.valuationDate || values.deadline) || values.isLet !== null,
  );

  const isInheritance = values.reason === 'inheritance';
  const labels = {
    note: t('wizard.reason.note'),
    valuationDate: t(isInheritance ? 'wizard.reason.dateOfDeath' : 'terms.field.valuationDate'),
    deadline: t('terms.field.deadline'),
  };

  function dayField(name: 'valuationDate' | 'deadline', hint: string) {
    const day = parseDay(values[name]);
    return (
      <TextField
        {...textField(name)}
        label={t('common.optional', {label: labels[name]})}
        placeholder={t('wizard.reason.datePlaceholder')}
        keyboardType="decimal-pad"
        hint={day ? `= ${format.day(day, 'withYear')}` : hint}
      />
    );
  }

  return (
    <WizardFrame
      frame={frame}
      title={t('wizard.reason.title')}
      blocker={values.reason ? blockerAmong(labels) : t('wizard.reason.choose')}>
      <ReasonTiles value={values.reason} onChange={reason => form.setValue('reason', reason)} />
      <TextField
        {...textField('note')}
        multiline
        label={t('common.optional', {label: labels.note})}
        aside={`${values.note.length} / ${LIMITS.noteLength}`}
        placeholder={t('wizard.reason.notePlaceholder')}
        maxLength={LIMITS.noteLength}
      />
      <FoldingCard
        icon="calendar-text-outline"
        title={t('wizard.reason.more')}
        subtitle={t('wizard.reason.moreHint')}
        isOpen={showsMore}
        onToggle={() => setShowsMore(!showsMore)}>
        {dayField(
          'valuationDate',
          t(isInheritance ? 'wizard.reason.dateOfDeathHint' : 'wizard.reason.valuationDateHint'),
        )}
        {dayField('deadline', t('wizard.reason.deadlineHint'))}
        <ChipChoice
          label={t('wizard.reason.isLet')}
          options={[
            {value: true, label: t('terms.yes')},
            {value: false, label: t('terms.no')},
          ]}
          value={values.isLet}
          onChange={isLet => form.setValue('isLet', isLet === values.isLet ? null : isLet)}
        />
      </FoldingCard>
    </WizardFrame>
  );
}
