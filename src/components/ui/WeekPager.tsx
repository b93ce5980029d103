import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface WeekPagerProps {
  /** The ISO dates of each week. */
  weeks: string[][];
  index: number;
  caption?: string;
  onIndexChange(index: number): void;
}

export function WeekPager({weeks, index, caption, onIndexChange}: WeekPagerProps) {
  const {t} = useTranslation();
  const format = useFormat();

  function formatWeek(days: string[] = []): string {
    const endpoints = days.filter(day => day === days[0] || day === days.at(-1));
    return endpoints.map(day => format.day(day, 'short')).join(' – ');
  }

  function showWeek(weekIndex: number) {
    onIndexChange(weekIndex);
    AccessibilityInfo.announceForAccessibility(formatWeek(weeks[weekIndex]));
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-left"
        label={t('availability.previousWeek')}
        disabled={index === 0}
        onPress={() => showWeek(index - 1)}
      />
      <View className="flex-1">
        <Text variant="strong" className="text-center">
          {formatWeek(weeks[index])}
        </Text>
        {caption ? (
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('availability.nextWeek')}
        disabled={index === weeks.length - 1}
        onPress={() => showWeek(index + 1)}
      />
    </View>
  );
}
