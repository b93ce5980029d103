import {SUBMITTED_STATUSES, type InboxCounts, type SubmittedStatus} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {Chip} from '../ui/Chip';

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
  const isMine = filter.scope === 'mine';

  function labelOf(status: SubmittedStatus | undefined): string {
    const name = status ? t(`terms.status.${status}`) : t('expert.inbox.all');
    if (!counts) {
      return name;
    }
    return `${name} ${format.number(status ? counts[status] : Object.values(counts).reduce((sum, count) => sum + count))}`;
  }

  return (
    <View className="w-full max-w-content self-center">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}>
        <View className="flex-row items-center gap-2 px-gutter pb-2 pt-3.5">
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
          <View className="h-6 w-px bg-line-strong" />
          <View role="radiogroup" aria-label={t('expert.inbox.status')} className="flex-row gap-2">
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
        </View>
      </ScrollView>
    </View>
  );
}
