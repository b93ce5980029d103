import {
  OPEN_STATUSES,
  SUBMITTED_STATUSES,
  type OwnerFile,
  type StatusEvent,
  type SubmittedStatus,
} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {nextStepOf} from '../../utils/nextStepOf';
import {Card} from '../ui/Card';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';

const DOT = 24;

/** The statuses that the file has reached, and those of the usual course that are still to come. */
function stagesOf(file: OwnerFile): (Partial<StatusEvent> & {status: SubmittedStatus})[] {
  const ahead: readonly SubmittedStatus[] =
    file.status === 'deletion_requested' ? [] : OPEN_STATUSES;
  return SUBMITTED_STATUSES.map(status => ({
    ...file.statusEvents.find(event => event.status === status),
    status,
  })).filter(({status, at}) => at !== undefined || ahead.includes(status));
}

export function Timeline({file, now}: {file: OwnerFile; now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const stages = stagesOf(file);
  const next = nextStepOf(file, now);

  return (
    <Card title={t('owner.timeline.title')}>
      <View role="list">
        {stages.map(({status, at, note}, index) => {
          const isCurrent = status === file.status;
          const isLast = index === stages.length - 1;
          const name = t(`terms.status.${status}`);
          return (
            <View
              key={status}
              accessible
              role="listitem"
              aria-label={at ? undefined : format.facts(name, t('owner.timeline.toCome'))}
              className="flex-row gap-3">
              <View className="items-center">
                {at ? (
                  <IconDisc icon="check" tone={isCurrent ? 'gold' : 'navy'} size={DOT} />
                ) : (
                  <View className="rounded-full bg-panel" style={{width: DOT, height: DOT}} />
                )}
                {!isLast && <View className="w-0.5 flex-1 bg-line-strong" />}
              </View>
              <View className={`flex-1 gap-0.5 ${isLast ? '' : 'pb-4'}`}>
                <View
                  className={isLargeText ? '' : 'flex-row items-baseline justify-between gap-x-2'}>
                  <Text
                    variant={at ? 'strong' : 'body'}
                    color={at ? undefined : 'muted'}
                    className="shrink">
                    {name}
                  </Text>
                  {at && (
                    <Text variant="caption" className={isLargeText ? '' : 'max-w-[42%] text-right'}>
                      {format.recentDay(at, now)}
                    </Text>
                  )}
                </View>
                {note ? <Text selectable>{note}</Text> : null}
                {isCurrent && next && <Text variant="caption">{t(`owner.next.${next}`)}</Text>}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
