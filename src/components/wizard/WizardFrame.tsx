import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {WizardStep} from '../../types/draft.types';
import {Button} from '../ui/Button';
import {ScreenScroll, StickyFooter} from '../ui/Screen';
import {Text} from '../ui/Text';

export interface FrameControls {
  /** The step was opened from Review, and leads straight back there. */
  isFromReview: boolean;
  onBack(): void;
  onNext(): void;
  /** Opens a step from Review. */
  onEdit(step: WizardStep): void;
}

export interface StepProps {
  draftId: string;
  frame: FrameControls;
}

interface WizardFrameProps {
  frame: FrameControls;
  title: string;
  /** What is still to do; the main button stays disabled meanwhile. */
  blocker?: string;
  /** Replaces Next. */
  action?: {label: string; busy: boolean; onPress(): void};
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function WizardFrame({
  frame,
  title,
  blocker,
  action,
  scrollRef,
  children,
}: WizardFrameProps) {
  const {t} = useTranslation();
  useAnnouncement(title);
  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {children}
      </ScreenScroll>
      <StickyFooter>
        <View className="flex-1 gap-2.5">
          {blocker ? (
            <Text
              aria-live="polite"
              variant="caption"
              color="secondary"
              className="-mt-1 text-center">
              {blocker}
            </Text>
          ) : null}
          <View className="flex-row flex-wrap gap-3">
            <Button
              label={t('common.back')}
              variant="secondary"
              className="grow"
              onPress={frame.onBack}
            />
            <Button
              label={t(frame.isFromReview ? 'wizard.toSummary' : 'common.next')}
              onPress={frame.onNext}
              {...action}
              disabled={Boolean(blocker)}
              className="grow-[2]"
            />
          </View>
        </View>
      </StickyFooter>
    </>
  );
}
