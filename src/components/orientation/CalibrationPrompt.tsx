import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

/** Takes the legend's place, so that Capture barely moves when it comes and goes. */
export function CalibrationPrompt() {
  const {t} = useTranslation();
  const message = t('orientation.calibrate');
  useAnnouncement(message);
  return (
    <View role="status" className="flex-row items-center justify-center gap-2.5 px-1">
      <Icon name="infinity" size={32} color="gold-light" />
      <Text variant="label" color="gold-light" className="shrink">
        {message}
      </Text>
    </View>
  );
}
