import {SUBMITTED_STATUSES, type InboxCounts, type SubmittedStatus} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useFormat} from '../../hooks/useFormat';
import {layout} from '../../theme/tokens';
import {Chip} from '../ui/Chip';
import {COLUMN} from '../ui/Screen';

export interface InboxFilter {
  scope: 'all' | 'mine';
  status?: SubmittedStatus;
  news?: 'unseen';
}

interface InboxFiltersProps {
  filter: InboxFilter;
  counts: InboxCounts | undefined;
  onChange(filter: InboxFilter): void;
}

export function InboxFilters({filter, counts, onChange}: InboxFiltersProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const isTablet = useSafeAreaFrame().width > layout.contentWidth;
  const isMine = filter.scope === 'mine';

  function labelOf(status: SubmittedStatus | undefined): string {
    const name = status ? t(`terms.status.${status}`) : t('expert.inbox.all');
    if (!counts) {
      return name;
    }
    return `${name} ${format.number(status ? counts[status] : Object.values(counts).reduce((sum, count) => sum + count))}`;
  }

  const toggles = (
    <>
      <Chip
        role="checkbox"
        icon={isMine ? 'check' : 'account-outline'}
        label={t('expert.inbox.mine')}
        selected={isMine}
        onPress={() => onChange({...filter, scope: isMine ? 'all' : 'mine'})}
      />
      <Chip
        role="checkbox"
        label={t('expert.inbox.unread')}
        selected={filter.news !== undefined}
        onPress={() => onChange({...filter, news: filter.news ? undefined : 'unseen'})}
      />
    </>
  );
  const statuses = (
    <View
      role="radiogroup"
      aria-label={t('expert.inbox.status')}
      className={`flex-row gap-2 ${isTablet ? 'flex-wrap' : ''}`}>
      {[undefined, ...SUBMITTED_STATUSES].map(status => (
        <Chip
          key={status ?? 'all'}
          role="radio"
          label={labelOf(status)}
          selected={filter.status === status}
          onPress={() => onChange({...filter, status})}
        />
      ))}
    </View>
  );

  // On a tablet, a scrolling row would be clipped at the edge of the column, in mid-screen.
  return isTablet ? (
    <View className={`${COLUMN} gap-2 pb-2 pt-3.5`}>
      <View className="flex-row gap-2">{toggles}</View>
      {statuses}
    </View>
  ) : (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}>
        <View className="flex-row items-center gap-2 px-gutter pb-2 pt-3.5">
          {toggles}
          <View className="h-6 w-px bg-line-strong" />
          {statuses}
        </View>
      </ScrollView>
    </View>
  );
}
