import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DraftSummary} from '../../components/review/DraftSummary';
import {ReviewNotices} from '../../components/review/ReviewNotices';
import {Banner} from '../../components/ui/Banner';
import {Checkbox} from '../../components/ui/Checkbox';
import {TextButton} from '../../components/ui/TextButton';
import {WizardFrame, type StepProps} from '../../components/wizard/WizardFrame';
import {useDraft} from '../../hooks/useDraft';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNow} from '../../hooks/useNow';
import {usePendingRoomIds} from '../../hooks/usePhotoIntake';
import {useQueue} from '../../hooks/useQueue';
import {useScrollTarget} from '../../hooks/useScrollTarget';
import type {ScreenProps} from '../../navigation/types';
import {draftContent, unfinishedSteps} from '../../utils/draftContent';

export function ReviewStep({draftId, frame}: StepProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Wizard'>['navigation']>();
  const draft = useDraft(draftId);
  const queue = useQueue();
  const isOnline = useIsOnline();
  // Never saved with the draft: consent is given afresh, to the file as it now stands.
  const [hasConsent, setConsent] = useState(false);
  const [isSubmitting, setSubmitting] = useState(false);
  const hasPendingPhotos = usePendingRoomIds(draftId).length > 0;
  const {scrollRef, targetRef, scrollToTarget} = useScrollTarget();
  const now = useNow();
  const unfinished = draft ? unfinishedSteps(draft, now) : [];

  async function submit() {
    const content = draft && draftContent(draft, now);
    if (content) {
      setSubmitting(true);
      await queue.submit(draftId, content);
      navigation.replace('FileDetail', {fileId: draftId});
    }
  }

  function getContentBlocker(): string | undefined {
    if (hasPendingPhotos) {
      return t('photos.preparing');
    }
    const stepNames = unfinished.map(step => t(`wizard.step.${step}`));
    return stepNames.length > 0 ? t('wizard.stillNeeded', {what: stepNames.join(', ')}) : undefined;
  }

  const contentBlocker = getContentBlocker();
  const consentBlocker = hasConsent ? undefined : t('wizard.review.tickConsent');
  return (
    <WizardFrame
      frame={frame}
      title={t('wizard.review.title')}
      scrollRef={scrollRef}
      blocker={contentBlocker ?? consentBlocker}
      onBlockerPress={contentBlocker ? undefined : scrollToTarget}
      action={{label: t('wizard.review.submit'), busy: isSubmitting, onPress: () => void submit()}}>
      {draft && (
        <>
          <ReviewNotices draft={draft} now={now} unfinished={unfinished} onEdit={frame.onEdit} />
          <DraftSummary draft={draft} now={now} unfinished={unfinished} onEdit={frame.onEdit} />
        </>
      )}
      {!isOnline && (
        <Banner tone="info" icon="cloud-off-outline" message={t('wizard.review.offline')} />
      )}
      <View ref={targetRef} className="rounded-card border border-gold bg-gold-wash px-4 py-2">
        <Checkbox label={t('wizard.review.consent')} checked={hasConsent} onChange={setConsent} />
        <TextButton
          label={t('wizard.review.privacy')}
          className="pl-10"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </WizardFrame>
  );
}
