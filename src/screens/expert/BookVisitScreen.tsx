import {isAllowed, type ExpertFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FileAbsent} from '../../components/file/FileAbsent';
import {Button} from '../../components/ui/Button';
import {ChipChoice} from '../../components/ui/ChipChoice';
import {Header} from '../../components/ui/Header';
import {Screen, ScreenScroll, StickyFooter} from '../../components/ui/Screen';
import {StaleNotice} from '../../components/ui/StaleNotice';
import {Text} from '../../components/ui/Text';
import {VisitsOfDay} from '../../components/visits/VisitsOfDay';
import {VisitAnswerBadge} from '../../components/visits/VisitAnswerBadge';
import {VisitWeekPicker} from '../../components/visits/VisitWeekPicker';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useExpertActions} from '../../hooks/useExpertActions';
import {useExpertFile} from '../../hooks/useFile';
import {useFormat} from '../../hooks/useFormat';
import {useOtherVisits} from '../../hooks/useOtherVisits';
import {useVisitChoice} from '../../hooks/useVisitChoice';
import type {ScreenProps} from '../../navigation/types';
import {showToast} from '../../utils/showToast';

const DURATIONS = [30, 60, 90, 120, 180];

function BookingForm({file, onDone}: {file: ExpertFile; onDone(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const actions = useExpertActions(file);
  const otherVisits = useOtherVisits(file.id);
  const choice = useVisitChoice(file, otherVisits.data ?? []);
  const {period, slots, span} = choice;
  const canBook =
    span !== null && !actions.isBusy && isAllowed('confirmVisit', 'expert', file.status);
  useAnnouncement(choice.isOutsideSlots ? t('expert.booking.outsideSlots') : undefined);

  async function submitBooking({proposal}: {proposal: boolean}) {
    if (span && (await actions.bookVisit({...span, proposal}))) {
      showToast('success', t(proposal ? 'expert.booking.proposed' : 'expert.booking.confirmed'));
      onDone();
    }
  }

  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={t(file.appointment ? 'expert.visit.move' : 'expert.action.book')}
        onBack={onDone}
      />
      <ScreenScroll>
        <StaleNotice query={otherVisits} />
        {file.appointment && (
          <View className="gap-1.5">
            <Text variant="strong">
              {t('expert.booking.current', {time: format.dateTime(file.appointment.startsAt)})}
            </Text>
            <VisitAnswerBadge answer={file.appointment.ownerAnswer} />
          </View>
        )}
        <ChipChoice
          label={t('expert.visit.availability')}
          hint={slots.length === 0 ? t('expert.visit.noSlots') : undefined}
          columnCount={2}
          options={[
            ...slots.map(slot => ({
              value: slot,
              label: `${format.day(slot.date, 'weekdayShort')}\n${t(`terms.half.${slot.half}`)}`,
            })),
            {value: undefined, label: t('expert.booking.otherTime')},
          ]}
          value={slots.find(slot => slot.date === period.date && slot.half === period.half)}
          onChange={slot => choice.setPeriod(slot ?? {date: period.date, half: null})}
        />
        {period.half === null && (
          <VisitWeekPicker
            day={period.date}
            onChange={date => choice.setPeriod({date, half: null})}
          />
        )}
        {otherVisits.data && <VisitsOfDay day={period.date} visits={otherVisits.data} />}
        <ChipChoice
          label={t('expert.booking.length')}
          options={DURATIONS.map(value => ({value, label: format.duration(value)}))}
          value={choice.durationMin}
          onChange={choice.setDuration}
        />
        <ChipChoice
          label={t('expert.booking.start')}
          aside={t('terms.luxembourgTime')}
          columnCount={4}
          options={choice.times.map(time => ({
            value: time,
            label: time,
            disabled: !choice.isFree(time),
          }))}
          value={choice.time}
          onChange={choice.setTime}
        />
      </ScreenScroll>
      <StickyFooter>
        <View className="flex-1 gap-2.5">
          <View>
            <Text variant={span ? 'strong' : 'body'} className="text-center">
              {span
                ? format.facts(format.dateTime(span.startsAt), format.duration(span.durationMin))
                : t('expert.booking.chooseTime')}
            </Text>
            {choice.isOutsideSlots && (
              <Text variant="caption" color="warning" className="text-center">
                {t('expert.booking.outsideSlots')}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="secondary"
              label={t('expert.booking.propose')}
              disabled={!canBook}
              onPress={() => submitBooking({proposal: true})}
              className="grow"
            />
            <Button
              label={t('expert.booking.confirm')}
              disabled={!canBook}
              onPress={() => submitBooking({proposal: false})}
              className="grow-[2]"
            />
          </View>
        </View>
      </StickyFooter>
    </Screen>
  );
}

export function BookVisitScreen({navigation, route}: ScreenProps<'BookVisit'>) {
  const query = useExpertFile(route.params.fileId);
  return query.data ? (
    <BookingForm file={query.data} onDone={navigation.goBack} />
  ) : (
    <FileAbsent query={query} onBack={navigation.goBack} />
  );
}
