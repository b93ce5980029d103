import type {ReactNode, Ref} from 'react';
import type {ScrollView} from 'react-native';
import {ScreenScroll} from '../ui/Screen';
import {WizardFooter, type FrameControls, type WizardFooterProps} from './WizardFooter';
import {WizardTitle, type WizardTitleProps} from './WizardTitle';

export interface StepProps {
  draftId: string;
  frame: FrameControls;
}

interface WizardFrameProps extends WizardTitleProps, WizardFooterProps {
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function WizardFrame({title, intro, scrollRef, children, ...footer}: WizardFrameProps) {
  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <WizardTitle title={title} intro={intro} />
        {children}
      </ScreenScroll>
      <WizardFooter {...footer} />
    </>
  );
}
