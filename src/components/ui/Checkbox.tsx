import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  className?: string;
}

export function Checkbox({label, checked, onChange, className = ''}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={`min-h-[44px] flex-row gap-3 py-2 ${className}`}>
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={checked ? 'navy' : 'outline'}
      />
      <Text color="ink" className="flex-1 pt-[3px]">
        {label}
      </Text>
    </Touchable>
  );
}
