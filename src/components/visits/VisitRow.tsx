import type {Visit} from '@heemfolio/contract';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {shadows} from '../../theme/tokens';
import {visitEnd} from '../../utils/visitTimes';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {VisitAnswerBadge} from './VisitAnswerBadge';

export function VisitRow({visit, onPress}: {visit: Visit; onPress(): void}) {
  const format = useFormat();
  return (
    <Touchable
      onPress={onPress}
      className="flex-row gap-3 rounded-row bg-white p-[18px]"
      style={{boxShadow: shadows.card}}>
      <View className="min-w-[54px] justify-center">
        <Text variant="heading">{format.time(visit.startsAt)}</Text>
        <Text variant="caption">{format.time(visitEnd(visit))}</Text>
      </View>
      <View className="w-[3px] rounded-full bg-gold" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{visit.addressLine}</Text>
        <Text variant="caption" className="mb-1">
          {format.facts(visit.locality, visit.fileNumber)}
        </Text>
        <VisitAnswerBadge answer={visit.ownerAnswer} />
      </View>
    </Touchable>
  );
}
