import {LIMITS} from '@heemfolio/contract';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {PasskeyOffer} from '../../components/account/PasskeyOffer';
import {InboxFilters, type InboxFilter} from '../../components/inbox/InboxFilters';
import {InboxRow} from '../../components/inbox/InboxRow';
import {EmptyState} from '../../components/ui/EmptyState';
import {ErrorState} from '../../components/ui/ErrorState';
import {Header} from '../../components/ui/Header';
import {IconButton} from '../../components/ui/IconButton';
import {PullToRefresh} from '../../components/ui/PullToRefresh';
import {COLUMN, Screen, listColumn} from '../../components/ui/Screen';
import {Skeleton} from '../../components/ui/Skeleton';
import {StaleNotice, useIsStale} from '../../components/ui/StaleNotice';
import {TextButton} from '../../components/ui/TextButton';
import {TextField} from '../../components/ui/TextField';
import {useDebounced} from '../../hooks/useDebounced';
import {useFileList} from '../../hooks/useFileList';
import {useInboxCounts} from '../../hooks/useInboxCounts';
import {usePasskeys} from '../../hooks/usePasskeys';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useSession} from '../../hooks/useSession';
import type {RootNavigation} from '../../navigation/types';

const SEARCH_DEBOUNCE_MS = 200;
const DEFAULT_FILTER: InboxFilter = {scope: 'all'};

export function InboxScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {user} = useSession();
  const {isOfferDue} = usePasskeys();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim(), SEARCH_DEBOUNCE_MS) || undefined;
  const isFiltered = Boolean(q || filter.status || filter.news || filter.scope === 'mine');
  const files = useFileList({...filter, q});
  const isStale = useIsStale(files);
  const counts = useInboxCounts(filter.scope);
  const refresh = usePullToRefresh(() => Promise.all([files.refetch(), counts.refetch()]));
  const openFile = useCallback(
    (fileId: string) => navigation.navigate('ExpertFile', {fileId}),
    [navigation],
  );

  function resetFilters() {
    setFilter(DEFAULT_FILTER);
    setSearch('');
  }

  function loadMore() {
    if (files.hasNextPage && !files.isFetchingNextPage) {
      void files.fetchNextPage();
    }
  }

  function renderListHeader() {
    if (isStale) {
      return <StaleNotice query={files} />;
    }
    return isOfferDue && !isFiltered ? <PasskeyOffer /> : null;
  }

  function renderEmptyList() {
    if (!files.data) {
      return files.error ? (
        <ErrorState error={files.error} onRetry={refresh.onRefresh} />
      ) : (
        <Skeleton />
      );
    }
    return isFiltered ? (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('expert.inbox.noMatchTitle')}
        message={t('expert.inbox.noMatchMessage')}
        action={{label: t('expert.inbox.showAll'), onPress: resetFilters}}
      />
    ) : (
      <EmptyState
        icon="inbox-outline"
        title={t('expert.inbox.emptyTitle')}
        message={t('expert.inbox.emptyMessage')}
      />
    );
  }

  function renderListFooter() {
    if (files.isFetchNextPageError && !files.isFetching) {
      return (
        <TextButton label={t('expert.inbox.loadMore')} onPress={loadMore} className="self-center" />
      );
    }
    return files.isFetchingNextPage ? <Skeleton rows={1} /> : null;
  }

  return (
    <Screen>
      <Header
        title={t('common.tab.inbox')}
        actions={
          <IconButton
            icon="account-outline"
            label={t('common.tab.account')}
            onPress={() => navigation.navigate('Account')}
          />
        }
      />
      <TextField
        hideLabel
        icon="magnify"
        label={t('expert.inbox.search')}
        placeholder={t('expert.inbox.search')}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchLength}
        value={search}
        onChangeText={setSearch}
        trailing={
          search ? (
            <IconButton
              tone="bare"
              icon="close"
              label={t('expert.inbox.clearSearch')}
              onPress={() => setSearch('')}
            />
          ) : null
        }
        className={`${COLUMN} pt-1.5`}
      />
      <InboxFilters
        filter={filter}
        counts={q || filter.news ? undefined : counts.data}
        onChange={setFilter}
      />

      <FlatList
        // Resets the scroll offset, which would otherwise hide the first rows of a new result.
        key={JSON.stringify([filter, q])}
        refreshControl={<PullToRefresh {...refresh} />}
        data={files.data}
        scrollEnabled={!files.isPending}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listColumn}
        renderItem={({item}) => <InboxRow file={item} readerId={user?.id} onOpen={openFile} />}
        ListHeaderComponent={files.data && renderListHeader()}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={renderListFooter()}
        onEndReached={() => !files.isFetchNextPageError && loadMore()}
      />
    </Screen>
  );
}
