import {TERMS, type ExpertFile, type Language, type Property} from '@heemfolio/contract';
import {FORMATS, joinFacts} from '../../texts/formats';
import {TEXTS, fill} from '../../texts/texts';
import type {Fact} from './paper';

export function propertyFacts(property: Property, language: Language): Fact[] {
  const {field, ...terms} = TERMS[language];
  const {sheet} = TEXTS[language];
  const {floorArea, landArea, yearBuilt, condition, energyClass, areaApproximate} = property;

  const roughly = (value: string | number, isApproximate: boolean) =>
    isApproximate ? fill(sheet.about, {value}) : value;
  const area = (squareMetres: number) => `${FORMATS[language].number(squareMetres)} m²`;

  return [
    [field.propertyType, terms.propertyType[property.type]],
    [field.floorArea, floorArea && roughly(area(floorArea), areaApproximate)],
    [field.landArea, landArea && roughly(area(landArea), areaApproximate && !floorArea)],
    [field.yearBuilt, yearBuilt && roughly(yearBuilt, property.yearApproximate)],
    [field.condition, condition && terms.condition[condition]],
    [field.energyClass, energyClass === 'unknown' ? terms.unknown : energyClass],
    [field.rooms, property.rooms],
    [field.floor, property.floor],
    [field.cadastralReference, property.cadastralReference],
    [sheet.position, `${property.lat.toFixed(5)}, ${property.lon.toFixed(5)}`],
  ];
}

export function contactFacts({contact, owner}: ExpertFile, language: Language): Fact[] {
  const {field, channel} = TERMS[language];
  const {sheet} = TEXTS[language];
  return [
    [field.name, contact?.name],
    [field.phone, contact?.phone],
    [field.email, owner?.email],
    [sheet.channel, contact && channel[contact.channel]],
    [sheet.language, owner && FORMATS[language].language(owner.language)],
    [sheet.keyHolder, joinFacts(contact?.keyHolder?.name, contact?.keyHolder?.phone)],
  ];
}

export function visitFacts(
  {appointment, proposal, ...file}: ExpertFile,
  language: Language,
): Fact[] {
  const {role, half} = TERMS[language];
  const {sheet} = TEXTS[language];
  const format = FORMATS[language];
  const slots = file.slots.map(slot => `${format.weekday(slot.date)} (${half[slot.half]})`);
  return [
    [sheet.appointment, appointment && format.visit(appointment)],
    [sheet.proposal, proposal && format.visit(proposal)],
    [sheet.availability, appointment ? null : joinFacts(...slots)],
    [role.expert, appointment?.expertName ?? file.assignee?.name],
  ];
}

export function situationFacts(file: ExpertFile, language: Language): Fact[] {
  const {field, reason, yes, no} = TERMS[language];
  const {sheet} = TEXTS[language];
  const {day} = FORMATS[language];
  const yesOrNo = (value: boolean) => (value ? yes : no);
  return [
    [field.reason, file.reason && reason[file.reason]],
    [field.valuationDate, file.valuationDate && day(file.valuationDate)],
    [field.deadline, file.deadline && day(file.deadline)],
    [sheet.isLet, file.isLet === null ? null : yesOrNo(file.isLet)],
    [sheet.note, file.situationNote],
  ];
}
