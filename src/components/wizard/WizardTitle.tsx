import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from '../ui/Text';

export interface WizardTitleProps {
  title: string;
  intro?: string;
}

export function WizardTitle({title, intro}: WizardTitleProps) {
  useAnnouncement(title);
  return (
    <View className="gap-2">
      <Text role="heading" variant="display">
        {title}
      </Text>
      {intro ? <Text>{intro}</Text> : null}
    </View>
  );
}
