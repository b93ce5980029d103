import {View} from 'react-native';
import {Divided} from '../ui/Divided';
import {Text} from '../ui/Text';

export type Fact = [label: string, value: string | null | undefined | false];

/** Facts without a value are left out. */
export function FactList({facts}: {facts: Fact[]}) {
  return (
    <Divided>
      {facts.map(([label, value]) =>
        value ? (
          <View
            key={label}
            accessible
            className="flex-row flex-wrap justify-between gap-x-4 py-2.5">
            <Text className="shrink">{label}</Text>
            <Text variant="strong" selectable className="shrink">
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </Divided>
  );
}
