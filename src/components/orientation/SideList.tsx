import {
  cardinalOf,
  luxembourgDay,
  solsticesOf,
  sunHours,
  type Coordinates,
} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {elementIcons} from '../../theme/icons';
import type {Side} from '../../utils/orientationSides';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';

export function SideList({sides, position}: {sides: Side[]; position: Coordinates}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = luxembourgDay(useNow());
  const {june, december} = solsticesOf(today);

  function describe({element, headingDeg, accuracy, manual}: Side) {
    const name = t(`terms.element.${element}`);
    if (headingDeg === null) {
      return {title: name, subtitle: t('orientation.notPresent')};
    }
    const hoursOn = (day: string) => format.number(sunHours(headingDeg, day, position));
    const sun = t('orientation.sunHours', {
      today: hoursOn(today),
      june: hoursOn(june),
      december: hoursOn(december),
    });
    const doubt = manual ? 'chosenByHand' : accuracy === 'low' && 'lowAccuracy';
    const direction = t(`terms.cardinal.${cardinalOf(headingDeg)}`);
    return {
      title: format.facts(name, direction, !manual && `${Math.floor(headingDeg)}°`),
      subtitle: doubt ? `${t(`orientation.${doubt}`)}\n${sun}` : sun,
    };
  }

  return (
    <Divided>
      {sides.map(side => (
        <ListRow
          key={side.element}
          icon={elementIcons[side.element]}
          tone={side.headingDeg === null ? 'neutral' : 'success'}
          {...describe(side)}
        />
      ))}
    </Divided>
  );
}
