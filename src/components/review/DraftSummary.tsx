import {cardinalOf} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useDocumentName} from '../../hooks/useDocumentName';
import {useFormat} from '../../hooks/useFormat';
import {propertyIcons, reasonIcons, type IconName} from '../../theme/icons';
import type {DraftSections} from '../../types/draft.types';
import {parseContact} from '../../utils/contactForm';
import {checklistOf, isMissing} from '../../utils/documentChecklist';
import type {EditableStep} from '../../utils/draftContent';
import {totalBytes} from '../../utils/draftMedia';
import {answeredSides} from '../../utils/orientationSides';
import {propertyOf} from '../../utils/propertyForm';
import {parseSituation} from '../../utils/situationForm';
import {openSlots} from '../../utils/slotCalendar';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';

type Fact = string | false | null | undefined;

export interface ReviewProps {
  now: number;
  draft: DraftSections;
  unfinished: readonly EditableStep[];
  onEdit(step: EditableStep): void;
}

export function DraftSummary({draft, now, unfinished, onEdit}: ReviewProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const situation = parseSituation(draft.situation).data;
  const property = propertyOf(draft.property);
  const contact = parseContact(draft.contact).data;
  const area = property?.floorArea ?? property?.landArea;
  const photos = draft.rooms.flatMap(room => room.photos);
  const pdfs = draft.documents.flatMap(document => document.pdf ?? []);
  const getDocumentName = useDocumentName();
  const missingNames = checklistOf(draft.property.type, draft.documents)
    .filter(isMissing)
    .map(entry => getDocumentName(entry.kind));
  const directions = answeredSides(draft.property.type, draft.orientations).flatMap(
    ({element, headingDeg}) =>
      headingDeg === null
        ? []
        : `${t(`terms.element.${element}`)}\u00a0(${t(`terms.cardinal.${cardinalOf(headingDeg)}`)})`,
  );
  const about = (isApproximate: boolean, value: string | number) =>
    `${isApproximate ? '≈\u00a0' : ''}${value}`;

  function row(step: EditableStep, icon: IconName, title: Fact, facts: Fact[]) {
    return (
      <ListRow
        key={step}
        icon={icon}
        tone={unfinished.includes(step) ? 'error' : 'success'}
        title={title || t(`wizard.step.${step}`)}
        subtitle={format.facts(...facts)}
        endIcon="pencil-outline"
        onPress={() => onEdit(step)}
      />
    );
  }

  return (
    <Card rows>
      <Divided>
        {row(
          'reason',
          situation ? reasonIcons[situation.reason] : 'help',
          situation && t(`terms.reason.${situation.reason}`),
          [
            situation?.valuationDate &&
              t('wizard.review.valueOn', {day: format.day(situation.valuationDate, 'withYear')}),
            situation?.deadline &&
              t('wizard.review.neededBy', {day: format.day(situation.deadline, 'withYear')}),
            situation?.isLet && t('wizard.review.isLet'),
            situation?.situationNote && t('wizard.review.withNote'),
          ],
        )}
        {row(
          'property',
          propertyIcons[draft.property.type ?? 'house'],
          property && `${property.addressLine}, ${property.locality}`,
          property
            ? [
                t(`terms.propertyType.${property.type}`),
                area ? about(property.areaApproximate, format.area(area)) : null,
                property.yearBuilt !== null && about(property.yearApproximate, property.yearBuilt),
                property.energyClass &&
                  property.energyClass !== 'unknown' &&
                  t('wizard.review.energyClass', {letter: property.energyClass}),
              ]
            : [],
        )}
        {row(
          'orientation',
          'compass-outline',
          null,
          directions.length > 0 ? directions : [t('wizard.review.notRecorded')],
        )}
        {row(
          'documents',
          'file-document-multiple-outline',
          t('terms.documents', {count: pdfs.length}),
          [
            pdfs.length > 0 && format.bytes(totalBytes(pdfs)),
            missingNames.length > 0 &&
              t('wizard.review.toFollow', {names: missingNames.join(', ')}),
          ],
        )}
        {row('photos', 'image-multiple-outline', t('terms.photos', {count: photos.length}), [
          draft.rooms.map(room => room.name).join(', '),
          photos.length > 0 && format.bytes(totalBytes(photos)),
        ])}
        {row(
          'availability',
          'calendar-outline',
          t('wizard.review.halfDays', {count: openSlots(draft.slots, now).length}),
          [
            contact?.name,
            contact && format.phone(contact.phone).replaceAll(' ', '\u00a0'),
            contact?.keyHolder && t('wizard.review.opensDoor', {name: contact.keyHolder.name}),
          ],
        )}
      </Divided>
    </Card>
  );
}
