import {useIsFocused} from '@react-navigation/native';
import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {Screen} from '../../components/ui/Screen';
import type {FrameControls} from '../../components/wizard/WizardFooter';
import type {StepProps} from '../../components/wizard/WizardFrame';
import {WizardHeader} from '../../components/wizard/WizardHeader';
import {useBackButton} from '../../hooks/useBackButton';
import {useDoubleTapLock} from '../../hooks/useDoubleTapLock';
import {useDraftTrouble} from '../../hooks/useDraft';
import {useDraftActions} from '../../hooks/useDraftActions';
import {useDraftSection} from '../../hooks/useDraftSection';
import {useErrorText} from '../../hooks/useErrorText';
import {useRetryDraftSave} from '../../hooks/useRetryDraftSave';
import type {ScreenProps} from '../../navigation/types';
import {WIZARD_STEPS, type WizardStep} from '../../types/draft.types';
import {showToast} from '../../utils/showToast';
import {AvailabilityStep} from './AvailabilityStep';
import {DocumentsStep} from './DocumentsStep';
import {OrientationStep} from './OrientationStep';
import {PhotosStep} from './PhotosStep';
import {PropertyStep} from './PropertyStep';
import {ReasonStep} from './ReasonStep';
import {ReviewStep} from './ReviewStep';

const STEPS: Record<WizardStep, ComponentType<StepProps>> = {
  reason: ReasonStep,
  property: PropertyStep,
  orientation: OrientationStep,
  documents: DocumentsStep,
  photos: PhotosStep,
  availability: AvailabilityStep,
  review: ReviewStep,
};

export function WizardScreen({navigation, route}: ScreenProps<'Wizard'>) {
  const {draftId} = route.params;
  const {t} = useTranslation();
  const errorText = useErrorText();
  const drafts = useDraftActions();
  const trouble = useDraftTrouble(draftId);
  const retrySave = useRetryDraftSave(draftId);
  const [step, setStep] = useDraftSection(draftId, 'step');
  const [isFromReview, setFromReview] = useState(false);
  const [isDeleting, setDeleting] = useState(false);
  const {isLocked: isNextLocked, startLock} = useDoubleTapLock();

  function moveStep(offset: -1 | 1) {
    const next = isFromReview ? 'review' : WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + offset];
    setFromReview(false);
    if (next) {
      setStep(next);
    } else {
      navigation.goBack();
    }
  }

  function deleteDraft() {
    setDeleting(false);
    navigation.goBack();
    drafts.remove(draftId).then(
      () => showToast('success', t('wizard.delete.done')),
      (error: unknown) => showToast('error', errorText(error)),
    );
  }

  const frame: FrameControls = {
    isFromReview,
    isNextLocked,
    onBack: () => moveStep(-1),
    onNext() {
      startLock();
      moveStep(1);
    },
    onEdit(edited) {
      setFromReview(true);
      setStep(edited);
    },
  };
  useBackButton(frame.onBack, useIsFocused());

  const Step = STEPS[step];
  return (
    <Screen>
      <WizardHeader
        step={step}
        trouble={trouble}
        onRetrySave={() => void retrySave()}
        onClose={navigation.goBack}
        onDelete={() => setDeleting(true)}
      />
      <Step draftId={draftId} frame={frame} />
      {isDeleting && (
        <ConfirmSheet
          destructive
          title={t('wizard.delete.title')}
          message={t('wizard.delete.message')}
          confirmLabel={t('wizard.delete.confirm')}
          onConfirm={deleteDraft}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
