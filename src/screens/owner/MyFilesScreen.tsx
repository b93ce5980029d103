import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PasskeyOffer} from '../../components/account/PasskeyOffer';
import {DraftRow} from '../../components/owner/DraftRow';
import {SubmittedRow} from '../../components/owner/SubmittedRow';
import {Banner} from '../../components/ui/Banner';
import {EmptyState} from '../../components/ui/EmptyState';
import {ErrorState} from '../../components/ui/ErrorState';
import {Header} from '../../components/ui/Header';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {Skeleton} from '../../components/ui/Skeleton';
import {StaleNotice} from '../../components/ui/StaleNotice';
import {useDraftIds} from '../../hooks/useDraft';
import {useDraftActions} from '../../hooks/useDraftActions';
import {useOwnerFiles} from '../../hooks/useOwnerFiles';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useUnreadableJobs} from '../../hooks/useSending';
import type {ScreenProps} from '../../navigation/types';

export function MyFilesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'OwnerTabs'>['navigation']>();
  const drafts = useDraftActions();
  const {data: files, error, refetch} = useOwnerFiles();
  const draftIds = useDraftIds().filter(id => !files?.some(file => file.id === id));
  const dismissUnreadable = useUnreadableJobs();
  const refresh = usePullToRefresh(refetch);

  const edit = (draftId: string) => navigation.navigate('Wizard', {draftId});
  const follow = (fileId: string) => navigation.navigate('FileDetail', {fileId});
  const hasNothingToShow = !files && draftIds.length === 0;

  return (
    <Screen>
      <Header title={t('common.tab.myFiles')} />
      <ScreenScroll refresh={refresh}>
        {!hasNothingToShow && <StaleNotice query={{error, refetch}} />}
        {dismissUnreadable && (
          <Banner
            message={t('owner.unreadableJob')}
            action={{label: t('common.close'), onPress: dismissUnreadable}}
          />
        )}
        {draftIds.map(id => (
          <DraftRow key={id} draftId={id} onEdit={() => edit(id)} onFollow={() => follow(id)} />
        ))}
        {files?.map(file => (
          <SubmittedRow key={file.id} file={file} onPress={() => follow(file.id)} />
        ))}
        {!files && !error && <Skeleton rows={hasNothingToShow ? 4 : 1} />}
        {hasNothingToShow && error && <ErrorState error={error} onRetry={refetch} />}
        {files?.length === 0 && draftIds.length === 0 && (
          <EmptyState
            icon="folder-home-outline"
            title={t('owner.empty.title')}
            message={t('owner.empty.message')}
            action={{label: t('owner.empty.start'), onPress: () => edit(drafts.create())}}
          />
        )}
        {files && !error && <PasskeyOffer />}
      </ScreenScroll>
    </Screen>
  );
}
