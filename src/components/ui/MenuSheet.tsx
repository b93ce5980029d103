import {View} from 'react-native';
import type {IconName} from '../../theme/icons';
import {Divided} from './Divided';
import {ListRow} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

interface MenuEntry {
  icon: IconName;
  title: string;
  subtitle?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** Closes, then runs the chosen entry. */
export function MenuSheet({entries, ...sheet}: SheetProps & {entries: MenuEntry[]}) {
  return (
    <Sheet {...sheet}>
      <View>
        <Divided>
          {entries.map(({destructive, onPress, ...row}) => (
            <ListRow
              key={row.title}
              {...row}
              tone={destructive ? 'error' : 'neutral'}
              endIcon={null}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
