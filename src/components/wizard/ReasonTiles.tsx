import {REASONS, type Reason} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {reasonIcons} from '../../theme/icons';
import {shadows} from '../../theme/tokens';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const LEAST_TILE_WIDTH = 130;

interface ReasonTilesProps {
  value: Reason | null;
  onChange(reason: Reason): void;
}

export function ReasonTiles({value, onChange}: ReasonTilesProps) {
  const {t} = useTranslation();
  // Large text gets one column, so that no word is cut.
  const minWidth = LEAST_TILE_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View
      role="radiogroup"
      aria-label={t('terms.field.reason')}
      className="flex-row flex-wrap gap-3">
      {REASONS.map(reason => (
        <Touchable
          key={reason}
          role="radio"
          aria-checked={reason === value}
          onPress={() => onChange(reason)}
          className={`min-h-[120px] grow basis-[40%] gap-2 rounded-row border-2 bg-white p-3 ${reason === value ? 'border-navy' : 'border-white'}`}
          style={{minWidth, boxShadow: shadows.card}}>
          <IconDisc icon={reasonIcons[reason]} tone={reason === value ? 'navy' : 'success'} />
          <Text variant="strong">{t(`terms.reason.${reason}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}
