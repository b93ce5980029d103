import {LIMITS, parseDay, type Reason} from '@heemfolio/contract';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/ui/ChipChoice';
import {TextField} from '../../components/ui/TextField';
import {FoldingCard} from '../../components/wizard/FoldingCard';
import {ReasonTiles} from '../../components/wizard/ReasonTiles';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useSectionForm} from '../../hooks/useSectionForm';
import {findImplausibleDates, situationFaults, type DateField} from '../../utils/situationForm';

const IMPLAUSIBLE_DATE_KEYS = {
  valuationDate: 'wizard.reason.dateInFuture',
  deadline: 'wizard.reason.dateInPast',
} as const;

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

  const selectReason = useCallback((reason: Reason) => form.setValue('reason', reason), [form]);
  const isInheritance = values.reason === 'inheritance';
  const labels = {
    note: t('wizard.reason.note'),
    valuationDate: t(isInheritance ? 'wizard.reason.dateOfDeath' : 'terms.field.valuationDate'),
    deadline: t('terms.field.deadline'),
  };

  const implausibleDates = findImplausibleDates(values, useNow());

  function getBlocker(): string | undefined {
    if (!values.reason) {
      return t('wizard.reason.choose');
    }
    return implausibleDates.length > 0
      ? t('wizard.pleaseCheck', {what: implausibleDates.map(name => labels[name]).join(', ')})
      : blockerAmong(labels);
  }

  function renderDateField(name: DateField, hint: string) {
    const day = parseDay(values[name]);
    const field = textField(name);
    return (
      <TextField
        {...field}
        error={implausibleDates.includes(name) ? t(IMPLAUSIBLE_DATE_KEYS[name]) : field.error}
        label={t('common.optional', {label: labels[name]})}
        placeholder={t('wizard.reason.datePlaceholder')}
        keyboardType="decimal-pad"
        hint={day ? `= ${format.day(day, 'withYear')}` : hint}
      />
    );
  }

  return (
    <WizardFrame frame={frame} title={t('wizard.reason.title')} blocker={getBlocker()}>
      <ReasonTiles value={values.reason} onChange={selectReason} />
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
        {renderDateField(
          'valuationDate',
          t(isInheritance ? 'wizard.reason.dateOfDeathHint' : 'wizard.reason.valuationDateHint'),
        )}
        {renderDateField('deadline', t('wizard.reason.deadlineHint'))}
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
