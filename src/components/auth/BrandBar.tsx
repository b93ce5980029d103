import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {displayName} from '../../../app.json';
import {useLanguage} from '../../hooks/useLanguage';
import {LANGUAGE_NAMES} from '../../i18n';
import {LanguageSheet} from '../account/LanguageSheet';
import {Chip} from '../ui/Chip';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';

export function BrandBar() {
  const {t} = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage().language];
  const [isChoosing, setChoosing] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2 py-2">
      <View className="flex-row items-center gap-2.5">
        <IconDisc icon="home-roof" tone="navy" />
        <Text variant="heading">{displayName}</Text>
      </View>
      <Chip
        icon="translate"
        label={languageName}
        spokenLabel={`${t('account.language')}, ${languageName}`}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <LanguageSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}
