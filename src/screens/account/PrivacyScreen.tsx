import {RETENTION} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FirmContact} from '../../components/account/FirmContact';
import {Card} from '../../components/ui/Card';
import {Header} from '../../components/ui/Header';
import {IconDisc} from '../../components/ui/IconDisc';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {Text} from '../../components/ui/Text';
import type {ScreenProps} from '../../navigation/types';

const TOPICS = [
  {topic: 'collected', icon: 'folder-home-outline'},
  {topic: 'purpose', icon: 'account-check-outline'},
  {topic: 'protection', icon: 'lock-outline'},
  {topic: 'retention', icon: 'timer-sand'},
  {topic: 'rights', icon: 'scale-balance'},
] as const;

export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>) {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title={t('account.privacy.title')} onBack={navigation.goBack} />
      <ScreenScroll>
        {TOPICS.map(({topic, icon}) => (
          <Card key={topic}>
            <View className="flex-row items-center gap-3">
              <IconDisc icon={icon} size={40} />
              <Text role="heading" variant="lead" className="flex-1">
                {t(`account.privacy.${topic}.title`)}
              </Text>
            </View>
            <Text>{t(`account.privacy.${topic}.text`, RETENTION)}</Text>
          </Card>
        ))}
        <FirmContact />
      </ScreenScroll>
    </Screen>
  );
}
