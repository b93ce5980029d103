import type {Locality} from '@heemfolio/contract';
import {View} from 'react-native';
import {Chip} from '../ui/Chip';

const MOST_SHOWN = 6;

interface LocalityChipsProps {
  localities: Locality[];
  onChoose(locality: Locality): void;
}

export function LocalityChips({localities, onChoose}: LocalityChipsProps) {
  if (localities.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {localities.slice(0, MOST_SHOWN).map(locality => (
        <Chip
          key={locality.name}
          tone="info"
          label={locality.name}
          onPress={() => onChoose(locality)}
        />
      ))}
    </View>
  );
}
