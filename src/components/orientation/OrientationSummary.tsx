import type {Coordinates} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Side} from '../../utils/orientationSides';
import {NavyPanel} from '../ui/NavyPanel';
import {Text} from '../ui/Text';
import {SideList} from './SideList';
import {StillRose} from './StillRose';
import {SunLegend} from './SunLegend';

interface OrientationSummaryProps {
  orientations: Side[];
  position: Coordinates;
}

/** The content of a card: the rose, and the direction and sun of each side. */
export function OrientationSummary({orientations, position}: OrientationSummaryProps) {
  const {t} = useTranslation();
  const hasDirection = orientations.some(side => side.headingDeg !== null);
  return (
    <View className="gap-2">
      <NavyPanel className="gap-1 p-3">
        <StillRose position={position} sides={orientations} />
        <SunLegend position={position} />
      </NavyPanel>
      <View>
        <SideList sides={orientations} position={position} />
      </View>
      <Text variant="caption">
        {t(hasDirection ? 'orientation.sunCaveat' : 'orientation.noneRecorded')}
      </Text>
    </View>
  );
}
