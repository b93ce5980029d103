import {cardinalOf, type Coordinates, type OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {elementIcons} from '../../theme/icons';
import type {Side} from '../../utils/orientationSides';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';
import {TextButton} from '../ui/TextButton';
import {SunHours} from './SunHours';

interface SideListProps {
  sides: Side[];
  position: Coordinates;
  /** Adds a Change button to each row. */
  onEdit?(element: OrientationElement): void;
}

export function SideList({sides, position, onEdit}: SideListProps) {
  const {t} = useTranslation();
  const format = useFormat();

  function getRowTexts({element, headingDeg, accuracy, manual}: Side) {
    const name = t(`terms.element.${element}`);
    if (headingDeg === null) {
      return {title: name, subtitle: t('orientation.notPresent')};
    }
    const direction = t(`terms.cardinal.${cardinalOf(headingDeg)}`);
    if (manual) {
      return {title: format.facts(name, direction), subtitle: t('orientation.chosenByHand')};
    }
    return {
      title: format.facts(name, direction, `${Math.floor(headingDeg)}°`),
      subtitle: accuracy === 'low' ? t('orientation.lowAccuracy') : undefined,
    };
  }

  return (
    <Divided>
      {sides.map(side => (
        <View key={side.element}>
          <ListRow
            icon={elementIcons[side.element]}
            tone={side.headingDeg === null ? 'neutral' : 'success'}
            {...getRowTexts(side)}
            actions={
              onEdit && (
                <TextButton
                  label={t('orientation.change')}
                  spokenLabel={`${t('orientation.change')}, ${t(`terms.element.${side.element}`)}`}
                  onPress={() => onEdit(side.element)}
                />
              )
            }
          />
          {side.headingDeg !== null && (
            <SunHours headingDeg={side.headingDeg} position={position} />
          )}
        </View>
      ))}
    </Divided>
  );
}
