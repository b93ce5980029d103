import type {ExpertFile, Property} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {FileStatusBadge} from '../file/FileStatusBadge';
import {Card} from '../ui/Card';
import {Divider} from '../ui/Divided';
import {Text} from '../ui/Text';
import {DeadlineBadge} from './DeadlineBadge';

/** In a narrower window the four figures do not fit in one row, and form two columns. */
const MIN_SINGLE_ROW_WIDTH = 360;

function Figure({
  value,
  label,
  isApproximate = false,
}: {
  value: string;
  label: string;
  isApproximate?: boolean;
}) {
  const {width, fontScale} = useWindowDimensions();
  return (
    <View accessible className={width / fontScale < MIN_SINGLE_ROW_WIDTH ? 'min-w-[45%]' : 'grow'}>
      <Text variant="heading">{isApproximate ? `≈${value}` : value}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function ExpertFileSummary({file, property}: {file: ExpertFile; property: Property}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {floorArea, landArea, areaApproximate, yearBuilt, energyClass} = property;
  const area = floorArea ?? landArea;
  const facade = file.orientations.find(side => side.element === 'facade');

  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text selectable variant="overline">
            {file.fileNumber}
          </Text>
          <FileStatusBadge status={file.status} hasVisit={file.appointment !== null} />
        </View>
        <Text role="heading" selectable variant="title">
          {property.addressLine}
        </Text>
        <Text variant="caption">
          {format.facts(
            format.town(property),
            t(`terms.propertyType.${property.type}`),
            file.reason && t(`terms.reason.${file.reason}`),
          )}
        </Text>
      </View>
      <DeadlineBadge deadline={file.deadline} status={file.status} />
      <Divider />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {area !== null && (
          <Figure
            value={format.number(area)}
            isApproximate={areaApproximate}
            label={t(floorArea === null ? 'expert.figure.land' : 'expert.figure.floor')}
          />
        )}
        {yearBuilt !== null && (
          <Figure
            value={String(yearBuilt)}
            isApproximate={property.yearApproximate}
            label={t('expert.figure.built')}
          />
        )}
        {energyClass && energyClass !== 'unknown' && (
          <Figure value={energyClass} label={t('expert.figure.energy')} />
        )}
        {facade?.cardinal && (
          <Figure
            value={`${t(`terms.cardinalLetter.${facade.cardinal}`)}${facade.manual ? '' : ` ${Math.floor(facade.headingDeg ?? 0)}°`}`}
            label={t('expert.figure.facade')}
          />
        )}
      </View>
    </Card>
  );
}
