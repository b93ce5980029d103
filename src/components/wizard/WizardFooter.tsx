import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import type {WizardStep} from '../../types/draft.types';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {StickyFooter} from '../ui/Screen';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

/** The header and footer do not scroll, so their captions scale less than the content. */
export const FIXED_CAPTION_MAX_SCALE = 1.4;

export interface FrameControls {
  /** The step was opened from Review, and leads straight back there. */
  isFromReview: boolean;
  onBack(): void;
  onNext(): void;
  /** Opens a step from Review. */
  onEdit(step: WizardStep): void;
}

export interface WizardFooterProps {
  frame: FrameControls;
  /** What is still to do; the main button stays disabled meanwhile. */
  blocker?: string;
  /** Makes `blocker` a link, for a control that is further down the page. */
  onBlockerPress?(): void;
  /** Replaces Next. */
  action?: {label: string; busy: boolean; onPress(): void};
}

function BlockerMessage({message, onPress}: {message: string; onPress?(): void}) {
  const text = (
    <Text
      variant={onPress ? 'label' : 'caption'}
      color={onPress ? 'navy' : 'secondary'}
      maxFontSizeMultiplier={FIXED_CAPTION_MAX_SCALE}
      className="shrink text-center">
      {message}
    </Text>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      className="-mb-2.5 -mt-3.5 min-h-[44px] flex-row items-center justify-center gap-1.5 py-2">
      <Icon name="arrow-down" size={18} />
      {text}
    </Touchable>
  ) : (
    <View className="-mt-1">{text}</View>
  );
}

/** While the keyboard is open, Done replaces Back: iOS number pads have no key that dismisses them. */
export function WizardFooter({frame, blocker, onBlockerPress, action}: WizardFooterProps) {
  const {t} = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const size = isKeyboardVisible ? 'small' : 'large';
  // Announcing the initial blocker would interrupt the announcement of the step's title.
  const [initialBlocker] = useState(blocker);
  useAnnouncement(blocker === initialBlocker ? undefined : blocker);
  return (
    <StickyFooter>
      <View className="flex-1 gap-2.5">
        {blocker && !isKeyboardVisible ? (
          <BlockerMessage message={blocker} onPress={onBlockerPress} />
        ) : null}
        <View className="flex-row flex-wrap gap-3">
          <Button
            label={t(isKeyboardVisible ? 'common.done' : 'common.back')}
            variant="secondary"
            size={size}
            className="grow"
            onPress={isKeyboardVisible ? Keyboard.dismiss : frame.onBack}
          />
          <Button
            label={t(frame.isFromReview ? 'wizard.toSummary' : 'common.next')}
            onPress={frame.onNext}
            {...action}
            size={size}
            disabled={Boolean(blocker)}
            className="grow-[2]"
          />
        </View>
      </View>
    </StickyFooter>
  );
}
