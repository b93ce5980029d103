import type {IconName} from '../../theme/icons';
import type {Tone} from '../../theme/tones';
import {Icon} from './Icon';
import {IconDisc} from './IconDisc';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone | 'bare';
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, tone = 'neutral', disabled}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full">
      {tone === 'bare' ? (
        <Icon name={icon} color="secondary" />
      ) : (
        <IconDisc icon={icon} tone={tone} />
      )}
    </Touchable>
  );
}
