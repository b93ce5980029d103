import type {Cardinal, OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {elementIcons} from '../../theme/icons';
import {Chip} from '../ui/Chip';
import {Field} from '../ui/Field';
import {IconDisc} from '../ui/IconDisc';

const ROWS = [
  ['NW', 'N', 'NE'],
  ['W', null, 'E'],
  ['SW', 'S', 'SE'],
] as const;

interface DirectionPadProps {
  element: OrientationElement;
  onChoose(cardinal: Cardinal): void;
}

/** The eight directions, laid out as on a map. */
export function DirectionPad({element, onChoose}: DirectionPadProps) {
  const {t} = useTranslation();
  return (
    <Field label={t(`orientation.question.${element}`)} hint={t('orientation.sunClue')}>
      {ROWS.map(row => (
        <View key={row[0]} className="flex-row gap-1.5">
          {row.map(cardinal => (
            <View key={cardinal} className="flex-1 flex-row justify-center">
              {cardinal ? (
                <Chip
                  label={t(`terms.cardinal.${cardinal}`)}
                  className="flex-1 !px-1"
                  onPress={() => onChoose(cardinal)}
                />
              ) : (
                <IconDisc icon={elementIcons[element]} />
              )}
            </View>
          ))}
        </View>
      ))}
    </Field>
  );
}
