import {useTranslation} from 'react-i18next';
import {useDocumentName} from '../../hooks/useDocumentName';
import type {DraftSections} from '../../types/draft.types';
import {checklistOf, isMissing} from '../../utils/documentChecklist';
import type {EditableStep} from '../../utils/draftContent';
import {openSlots} from '../../utils/slotCalendar';
import {Banner} from '../ui/Banner';

interface ReviewNoticesProps {
  draft: DraftSections;
  unfinished: readonly EditableStep[];
  onEdit(step: EditableStep): void;
}

/** In red what stops the file, in amber what it can go without. */
export function ReviewNotices({draft, unfinished, onEdit}: ReviewNoticesProps) {
  const {t} = useTranslation();
  const nameOf = useDocumentName();
  const missing = checklistOf(draft.property.type, draft.documents).filter(isMissing);
  const haveSlotsPassed = draft.slots.length > 0 && openSlots(draft.slots, Date.now()).length === 0;
  const warnings = [
    missing.length > 0 &&
      t('wizard.review.missingDocuments', {
        count: missing.length,
        names: missing.map(entry => nameOf(entry.kind)).join(', '),
      }),
    Object.values(draft.orientations).every(side => !side.present) &&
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
