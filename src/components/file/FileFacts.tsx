import type {Property, ValuationFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Card} from '../ui/Card';
import {FactList} from './FactList';

function PropertyFacts({property}: {property: Property}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {floorArea, landArea, yearBuilt, condition, energyClass, rooms, floor} = property;
  const about = (value: string, isApproximate: boolean) =>
    isApproximate ? t('file.about', {value}) : value;

  return (
    <Card rows title={t('file.property')}>
      <FactList
        facts={[
          [t('terms.field.address'), `${property.addressLine}, ${format.town(property)}`],
          [t('terms.field.propertyType'), t(`terms.propertyType.${property.type}`)],
          [
            t('terms.field.floorArea'),
            floorArea !== null && about(format.area(floorArea), property.areaApproximate),
          ],
          [
            t('terms.field.landArea'),
            landArea !== null && about(format.area(landArea), property.areaApproximate),
          ],
          [
            t('terms.field.yearBuilt'),
            yearBuilt !== null && about(String(yearBuilt), property.yearApproximate),
          ],
          [t('terms.field.condition'), condition && t(`terms.condition.${condition}`)],
          [
            t('terms.field.energyClass'),
            energyClass === 'unknown' ? t('terms.unknown') : energyClass,
          ],
          [t('terms.field.rooms'), rooms?.toString()],
          [t('terms.field.floor'), floor === 0 ? t('file.groundFloor') : floor?.toString()],
          [t('terms.field.cadastralReference'), property.cadastralReference],
        ]}
      />
    </Card>
  );
}

/** What the owner stated: the situation and the property. */
export function FileFacts({file}: {file: ValuationFile}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <Card rows title={t('file.situation')}>
        <FactList
          facts={[
            [t('terms.field.reason'), file.reason && t(`terms.reason.${file.reason}`)],
            [
              t('terms.field.valuationDate'),
              file.valuationDate && format.day(file.valuationDate, 'withYear'),
            ],
            [t('terms.field.deadline'), file.deadline && format.day(file.deadline, 'withYear')],
            [t('file.isLet'), file.isLet !== null && t(file.isLet ? 'terms.yes' : 'terms.no')],
            [t('file.note'), file.situationNote],
          ]}
        />
      </Card>
      {file.property && <PropertyFacts property={file.property} />}
    </>
  );
}
