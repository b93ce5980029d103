import {Pressable, type PressableProps} from 'react-native';

/** A button unless given another role. It dims while pressed and when disabled. */
export function Touchable({className = '', disabled, ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-70 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
