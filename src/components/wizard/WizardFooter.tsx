import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {WizardStep} from '../../types/draft.types';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {StickyFooter} from '../ui/Screen';
import {FIXED_TEXT_MAX_SCALE, Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

export interface FrameControls {
  /** The step was opened from Review, and leads straight back there. */
  isFromReview: boolean;
  /** Next was just pressed; the second tap of a double tap would skip an optional step. */
  isNextLocked: boolean;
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
      maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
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
  const isLargeText = useIsLargeText();
  const size = isKeyboardVisible ? 'small' : 'large';
  const secondaryAction = isKeyboardVisible
    ? {label: t('common.done'), onPress: Keyboard.dismiss}
    : {label: t('common.back'), onPress: frame.onBack};
  // Announcing the initial blocker would interrupt the announcement of the step's title.
  const [initialBlocker] = useState(blocker);
  useAnnouncement(blocker === initialBlocker ? undefined : blocker);
  return (
    <StickyFooter>
      <View className="flex-1 gap-2.5">
        {blocker && !isKeyboardVisible ? (
          <BlockerMessage message={blocker} onPress={onBlockerPress} />
        ) : null}
        <View className={`flex-row items-center gap-3 ${isLargeText ? '' : 'flex-wrap'}`}>
          {isLargeText ? (
            <IconButton
              {...secondaryAction}
              icon={isKeyboardVisible ? 'keyboard-close' : 'arrow-left'}
            />
          ) : (
            <Button {...secondaryAction} variant="secondary" size={size} className="grow" />
          )}
          <View pointerEvents={frame.isNextLocked ? 'none' : 'auto'} className="shrink grow-[2]">
            <Button
              label={t(frame.isFromReview ? 'wizard.toSummary' : 'common.next')}
              onPress={frame.onNext}
              {...action}
              size={size}
              disabled={Boolean(blocker)}
            />
          </View>
        </View>
      </View>
    </StickyFooter>
  );
}
