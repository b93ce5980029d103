import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './IconButton';
import {COLUMN} from './Screen';
import {FIXED_TEXT_MAX_SCALE, Text} from './Text';

interface HeaderProps {
  title: string;
  overline?: string;
  /** Without it, the header is a tab's large title. */
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({title, overline, onBack, actions}: HeaderProps) {
  const {t} = useTranslation();
  return (
    <View className={`${COLUMN} min-h-[68px] flex-row items-center gap-3 pb-2 pt-4`}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View className="flex-1">
        {overline ? (
          <Text variant="overline" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={onBack ? 'heading' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
