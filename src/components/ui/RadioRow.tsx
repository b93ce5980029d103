import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RadioRowProps {
  label: string;
  /** Shown at the end of the row. */
  detail?: string;
  selected: boolean;
  onPress(): void;
}

export function RadioRow({label, detail, selected, onPress}: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={detail ? `${label} ${detail}` : label}
      aria-checked={selected}
      onPress={() => onPress()}
      className="min-h-[54px] flex-row items-center gap-3 px-1 py-2">
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={selected ? 'navy' : 'outline'}
      />
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      {detail ? <Text>{detail}</Text> : null}
    </Touchable>
  );
}
