import {LANGUAGES} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {LANGUAGE_NAMES} from '../../i18n';
import {Divided} from '../ui/Divided';
import {RadioRow} from '../ui/RadioRow';
import {Sheet} from '../ui/Sheet';

export function LanguageSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {language: current, setLanguage} = useLanguage();
  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('account.language')}>
        <Divided>
          {LANGUAGES.map(language => (
            <RadioRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              selected={language === current}
              onPress={() => {
                onClose();
                setLanguage(language);
              }}
            />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
