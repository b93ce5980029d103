import {useTranslation} from 'react-i18next';
import {useDocumentName} from '../../hooks/useDocumentName';
import {checklistOf, isMissing} from '../../utils/documentChecklist';
import {answeredSides, getUnansweredElements} from '../../utils/orientationSides';
import {openSlots} from '../../utils/slotCalendar';
import {Banner} from '../ui/Banner';
import type {ReviewProps} from './DraftSummary';

/** Beyond this count the warning gives a total, and the summary has the names. */
const MAX_NAMED_DOCUMENTS = 2;

/** In red what stops the file, in amber what it can go without. */
export function ReviewNotices({draft, now, unfinished, onEdit}: ReviewProps) {
  const {t} = useTranslation();
  const nameOf = useDocumentName();
  const missing = checklistOf(draft.property.type, draft.documents).filter(isMissing);
  const haveSlotsPassed = draft.slots.length > 0 && openSlots(draft.slots, now).length === 0;
  const missingMessage =
    missing.length > MAX_NAMED_DOCUMENTS
      ? t('wizard.review.missingDocumentCount', {total: missing.length})
      : t('wizard.review.missingDocuments', {
          count: missing.length,
          names: missing.map(entry => nameOf(entry.kind)).join(', '),
        });
  const hasOrientation = answeredSides(draft.property.type, draft.orientations).some(
    side => side.present,
  );
  const skippedSides = getUnansweredElements(draft.property.type, draft.orientations);
  const orientationMessage = hasOrientation
    ? t('wizard.review.skippedSides', {
        names: skippedSides.map(element => t(`terms.element.${element}`)).join(', '),
      })
    : t('wizard.review.noOrientation');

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
      {missing.length > 0 && <Banner message={missingMessage} />}
      {(!hasOrientation || skippedSides.length > 0) && (
        <Banner icon="compass-outline" message={orientationMessage} />
      )}
    </>
  );
}
