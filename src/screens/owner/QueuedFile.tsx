import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SendingItems} from '../../components/sending/SendingItems';
import {Banner} from '../../components/ui/Banner';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {Header} from '../../components/ui/Header';
import {LeadPanel} from '../../components/ui/LeadPanel';
import {ProgressBar} from '../../components/ui/ProgressBar';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDraftSection} from '../../hooks/useDraftSection';
import {isUnreachable, useErrorText} from '../../hooks/useErrorText';
import {useQueue} from '../../hooks/useQueue';
import {useSending} from '../../hooks/useSending';
import type {ScreenProps} from '../../navigation/types';
import type {Sending} from '../../types/queue.types';
import {showToast} from '../../utils/showToast';

function ProgressPanel({sending}: {sending: Sending}) {
  const {t} = useTranslation();
  const status = t(`sending.status.${sending.status}`);
  const progress = t('sending.progress', {sent: sending.sentCount, total: sending.items.length});
  useAnnouncement(status);
  return (
    <LeadPanel overline={status} title={progress} message={t(`sending.hint.${sending.status}`)}>
      <View className="mt-1.5">
        <ProgressBar isOnNavy fraction={sending.fraction} label={progress} />
      </View>
    </LeadPanel>
  );
}

export function QueuedFile({route, navigation}: ScreenProps<'FileDetail'>) {
  const {t} = useTranslation();
  const {fileId} = route.params;
  const queue = useQueue();
  const errorText = useErrorText();
  const sending = useSending(fileId);
  const [property] = useDraftSection(fileId, 'property');
  const [takingBack, setTakingBack] = useState<'asked' | 'busy' | null>(null);

  async function takeBack(): Promise<void> {
    setTakingBack('busy');
    try {
      if ((await queue.takeBack(fileId)) === 'withdrawn') {
        navigation.replace('Wizard', {draftId: fileId});
      } else {
        showToast('info', t('owner.takeBack.tooLate'));
      }
    } catch (error) {
      setTakingBack(null);
      showToast('error', isUnreachable(error) ? t('owner.takeBack.needsServer') : errorText(error));
    }
  }

  return (
    <Screen>
      <Header
        overline={t('terms.status.draft')}
        title={property.addressLine || t('owner.yourFile')}
        onBack={navigation.goBack}
      />
      {sending && (
        <ScreenScroll>
          <ProgressPanel sending={sending} />
          {sending.status !== 'failed' && (
            <Banner tone="info" message={t('owner.next.fileNumber')} />
          )}
          <Card rows title={t('sending.items')}>
            <SendingItems sending={sending} />
          </Card>
          <Button
            variant="outline"
            icon="pencil-outline"
            label={t('owner.takeBack.action')}
            onPress={() => setTakingBack('asked')}
          />
        </ScreenScroll>
      )}
      {takingBack && (
        <ConfirmSheet
          title={t('owner.takeBack.title')}
          message={t('owner.takeBack.message')}
          confirmLabel={t('owner.takeBack.confirm')}
          busy={takingBack === 'busy'}
          onClose={() => setTakingBack(null)}
          onConfirm={takeBack}
        />
      )}
    </Screen>
  );
}
