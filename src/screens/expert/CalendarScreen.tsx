import {luxembourgDay} from '@heemfolio/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {EmptyState} from '../../components/ui/EmptyState';
import {ErrorState} from '../../components/ui/ErrorState';
import {Header} from '../../components/ui/Header';
import {PullToRefresh} from '../../components/ui/PullToRefresh';
import {Screen, listColumn} from '../../components/ui/Screen';
import {Skeleton} from '../../components/ui/Skeleton';
import {StaleNotice, useIsStale} from '../../components/ui/StaleNotice';
import {Text} from '../../components/ui/Text';
import {VisitRow} from '../../components/visits/VisitRow';
import {useFormat} from '../../hooks/useFormat';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useVisits} from '../../hooks/useVisits';
import type {RootNavigation} from '../../navigation/types';

export function CalendarScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<RootNavigation>();
  const visits = useVisits();
  const isStale = useIsStale(visits);
  const refresh = usePullToRefresh(visits.refetch);
  const days = visits.data?.map(visit => luxembourgDay(visit.startsAt)) ?? [];
  const today = luxembourgDay(Date.now());

  function renderEmptyList() {
    if (visits.data) {
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('expert.calendar.emptyTitle')}
          message={t('expert.calendar.emptyMessage')}
        />
      );
    }
    return visits.error ? (
      <ErrorState error={visits.error} onRetry={visits.refetch} />
    ) : (
      <Skeleton />
    );
  }

  return (
    <Screen>
      <Header title={t('common.tab.calendar')} />

      <FlatList
        refreshControl={<PullToRefresh {...refresh} />}
        data={visits.data}
        contentContainerStyle={listColumn}
        ListHeaderComponent={visits.data && isStale ? <StaleNotice query={visits} /> : null}
        ListEmptyComponent={renderEmptyList()}
        keyExtractor={visit => visit.fileId}
        renderItem={({item: visit, index}) => (
          <View className="gap-3">
            {days[index] !== days[index - 1] && (
              <Text role="heading" variant="overline" className={index > 0 ? 'mt-2.5' : ''}>
                {format.facts(
                  days[index] === today && t('dates.today'),
                  format.date(visit.startsAt, 'weekday'),
                )}
              </Text>
            )}
            <VisitRow
              visit={visit}
              onPress={() => navigation.navigate('ExpertFile', {fileId: visit.fileId})}
            />
          </View>
        )}
      />
    </Screen>
  );
}
