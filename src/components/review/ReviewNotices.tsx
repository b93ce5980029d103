import {useTranslation} from 'react-i18next';
import {useDocumentName} from '../../hooks/useDocumentName';
import {checklistOf, isMissing} from '../../utils/documentChecklist';
import {answeredSides} from '../../utils/orientationSides';
import {openSlots} from '../../utils/slotCalendar';
import {Banner} from '../ui/Banner';
import type {ReviewProps} from './DraftSummary';

/** In red what stops the file, in amber what it can go without. */
export function ReviewNotices({draft, now, unfinished, onEdit}: ReviewProps) {
  const {t} = useTranslation();
  const nameOf = useDocumentName();
  const missing = checklistOf(draft.property.type, draft.documents).filter(isMissing);
  const haveSlotsPassed = draft.slots.length > 0 && openSlots(draft.slots, now).length === 0;
  const warnings = [
    missing.length > 0 &&
      t('wizard.review.missingDocuments', {
        count: missing.length,
        names: missing.map(entry => nameOf(entry.kind)).join(', '),
      }),
    answeredSides(draft.property.type, draft.orientations).every(side => !side.present) &&
      t('wizard.review.noOrientation'),
  ].filter(Boolean);

  return (
    <>
      {unfinished.map(step => (
        <Banner
          key={step}
          tone="error"
          message={
            step === 'availability' && haveSlotsPassed
              ? t('wizard.review.slotsPassed')
              : t('wizard.review.unfinished', {step: t(`wizard.step.${step}`)})
          }
          action={{
            label: t('wizard.openNamed', {name: t(`wizard.step.${step}`)}),
            onPress: () => onEdit(step),
          }}
        />
      ))}
      {warnings.length > 0 && <Banner message={warnings.join('\n')} />}
    </>
  );
}
