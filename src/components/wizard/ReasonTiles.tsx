import {REASONS, type Reason} from '@heemfolio/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {reasonIcons} from '../../theme/icons';
import {Tile} from './Tile';

interface ReasonTilesProps {
  value: Reason | null;
  onChange(reason: Reason): void;
}

export const ReasonTiles = memo(function ReasonTiles({value, onChange}: ReasonTilesProps) {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('terms.field.reason')}
      className="flex-row flex-wrap gap-3">
      {REASONS.map(reason => (
        <Tile
          key={reason}
          role="radio"
          icon={reasonIcons[reason]}
          label={t(`terms.reason.${reason}`)}
          selected={reason === value}
          onPress={() => onChange(reason)}
        />
      ))}
    </View>
  );
});
