import {CARDINALS, type Cardinal, type OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {elementIcons} from '../../theme/icons';
import {Chip} from '../ui/Chip';
import {ChipGrid} from '../ui/ChipGrid';
import {Field} from '../ui/Field';
import {IconDisc} from '../ui/IconDisc';

const ROWS = [
  ['NW', 'N', 'NE'],
  ['W', null, 'E'],
  ['SW', 'S', 'SE'],
] as const;
/** In a narrower window "Nordwesten" does not fit in a third of the width. */
const MIN_THREE_COLUMN_WIDTH = 340;

interface DirectionPadProps {
  element: OrientationElement;
  onChoose(cardinal: Cardinal): void;
}

/** The eight directions: laid out as on a map, or listed clockwise when that does not fit. */
export function DirectionPad({element, onChoose}: DirectionPadProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();

  function renderChip(cardinal: Cardinal) {
    return (
      <Chip
        key={cardinal}
        label={t(`terms.cardinal.${cardinal}`)}
        dense
        onPress={() => onChoose(cardinal)}
      />
    );
  }

  return (
    <Field label={t(`orientation.question.${element}`)} hint={t('orientation.sunClue')}>
      {width / fontScale < MIN_THREE_COLUMN_WIDTH ? (
        <ChipGrid columnCount={2}>{CARDINALS.map(renderChip)}</ChipGrid>
      ) : (
        ROWS.map(row => (
          <View key={row[0]} className="flex-row gap-1.5">
            {row.map(cardinal => (
              <View key={cardinal} className="flex-1 flex-row justify-center">
                {cardinal ? renderChip(cardinal) : <IconDisc icon={elementIcons[element]} />}
              </View>
            ))}
          </View>
        ))
      )}
    </Field>
  );
}
