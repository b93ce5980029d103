import {LANGUAGES} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {LANGUAGE_NAMES} from '../../i18n';
import {Divided} from '../ui/Divided';
import {Icon} from '../ui/Icon';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

export function LanguageSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {language: current, setLanguage} = useLanguage();
  return (
    <Sheet title={t('account.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('account.language')}>
        <Divided>
          {LANGUAGES.map(language => (
            <Touchable
              key={language}
              role="radio"
              aria-checked={language === current}
              onPress={() => {
                onClose();
                setLanguage(language);
              }}
              className="min-h-[56px] flex-row items-center gap-3 py-2 pr-2.5">
              <Text variant="lead" className="flex-1">
                {LANGUAGE_NAMES[language]}
              </Text>
              {language === current ? (
                <Icon name="check-circle" size={24} />
              ) : (
                <Icon name="circle-outline" size={24} color="outline" />
              )}
            </Touchable>
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
