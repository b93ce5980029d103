import {cardinalOf} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {CompassFeed} from '../../hooks/useCompass';
import {Text} from '../ui/Text';

/** The one part of the screen that renders again as the phone turns. */
export function HeadingReadout({feed}: {feed: CompassFeed}) {
  const {t} = useTranslation();
  const headingDeg = useStore(feed, reading => reading?.headingDeg);
  if (headingDeg === undefined) {
    return null;
  }
  const direction = t(`terms.cardinal.${cardinalOf(headingDeg)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('orientation.reading', {direction, degrees: headingDeg})}
      className="absolute top-[53%] min-w-[84px] items-center self-center rounded-row bg-navy/70 px-2 pb-1">
      <Text variant="display" color="white" maxFontSizeMultiplier={1.2}>
        {headingDeg}°
      </Text>
      <Text variant="label" color="gold-light" maxFontSizeMultiplier={1.3}>
        {direction}
      </Text>
    </View>
  );
}
