import {
  TERMS,
  formatPhone,
  luxembourgDay,
  type Appointment,
  type ExpertFile,
  type Language,
  type Property,
} from '@heemfolio/contract';
import {FORMATS, formatVisitHours, joinFacts} from '../../texts/formats';
import {TEXTS, fill} from '../../texts/texts';
import type {FactSection} from './pageLayout';

export function buildPropertySection(property: Property, language: Language): FactSection {
  const {field, ...terms} = TERMS[language];
  const {sheet} = TEXTS[language];
  const {floorArea, landArea, yearBuilt, condition, energyClass, areaApproximate} = property;

  const formatEstimate = (value: string | number, isApproximate: boolean) =>
    isApproximate ? fill(sheet.about, {value}) : value;
  const formatArea = (squareMetres: number) => `${FORMATS[language].number(squareMetres)} m²`;

  return {
    title: sheet.property,
    facts: [
      [field.propertyType, terms.propertyType[property.type]],
      [field.floorArea, floorArea && formatEstimate(formatArea(floorArea), areaApproximate)],
      [
        field.landArea,
        landArea && formatEstimate(formatArea(landArea), areaApproximate && !floorArea),
      ],
      [field.yearBuilt, yearBuilt && formatEstimate(yearBuilt, property.yearApproximate)],
      [field.condition, condition && terms.condition[condition]],
      [field.energyClass, energyClass === 'unknown' ? terms.unknown : energyClass],
      [field.rooms, property.rooms],
      [field.floor, property.floor === 0 ? sheet.groundFloor : property.floor],
      [field.cadastralReference, property.cadastralReference],
      [sheet.position, `${property.lat.toFixed(5)}, ${property.lon.toFixed(5)}`],
    ],
  };
}

export function buildOwnerSection({contact, owner}: ExpertFile, language: Language): FactSection {
  const {field, channel, role} = TERMS[language];
  const {sheet} = TEXTS[language];
  const keyHolder = contact?.keyHolder;
  return {
    title: role.owner,
    facts: [
      [field.name, contact?.name],
      [field.phone, contact && formatPhone(contact.phone)],
      [field.email, owner?.email],
      [sheet.channel, contact && channel[contact.channel]],
      [sheet.language, owner && FORMATS[language].language(owner.language)],
      [sheet.keyHolder, keyHolder?.name, keyHolder && formatPhone(keyHolder.phone)],
    ],
  };
}

function formatVisit(visit: Appointment, language: Language): string {
  const day = FORMATS[language].weekday(luxembourgDay(visit.startsAt));
  return joinFacts(day, formatVisitHours(visit, language));
}

/** One line per day, from `today` on. */
function formatSlots(slots: ExpertFile['slots'], today: string, language: Language): string[] {
  const days = new Set(slots.map(slot => slot.date).filter(day => day >= today));
  return [...days].map(day => {
    const halves = slots
      .filter(slot => slot.date === day)
      .map(slot => TERMS[language].half[slot.half]);
    return joinFacts(FORMATS[language].weekday(day), ...halves);
  });
}

export function buildVisitSection(
  file: ExpertFile,
  today: string,
  language: Language,
): FactSection {
  const {sheet} = TEXTS[language];
  const {appointment, proposal} = file;
  return {
    title: sheet.visit,
    facts: [
      [sheet.appointment, appointment ? formatVisit(appointment, language) : sheet.unscheduled],
      [sheet.proposal, proposal && formatVisit(proposal, language)],
      [sheet.availability, ...(appointment ? [] : formatSlots(file.slots, today, language))],
      [TERMS[language].role.expert, appointment ? appointment.expertName : file.assignee?.name],
    ],
  };
}

export function buildSituationSection(file: ExpertFile, language: Language): FactSection {
  const {field, reason, yes, no} = TERMS[language];
  const {sheet} = TEXTS[language];
  const format = FORMATS[language];
  const formatBoolean = (value: boolean) => (value ? yes : no);
  return {
    title: sheet.situation,
    facts: [
      [field.reason, file.reason && reason[file.reason]],
      [field.valuationDate, file.valuationDate && format.day(file.valuationDate)],
      [field.deadline, file.deadline && format.day(file.deadline)],
      [sheet.isLet, file.isLet === null ? null : formatBoolean(file.isLet)],
      [sheet.note, ...(file.situationNote?.split('\n') ?? [])],
    ],
  };
}
