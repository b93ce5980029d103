import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {WIZARD_STEPS, type DraftTrouble, type WizardStep} from '../../types/draft.types';
import {Banner} from '../ui/Banner';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {COLUMN} from '../ui/Screen';
import {FIXED_TEXT_MAX_SCALE, Text} from '../ui/Text';

interface WizardHeaderProps {
  step: WizardStep;
  trouble: DraftTrouble | undefined;
  onRetrySave(): void;
  onClose(): void;
  onDelete(): void;
}

export function WizardHeader({step, trouble, onRetrySave, onClose, onDelete}: WizardHeaderProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const [isDamageDismissed, setDamageDismissed] = useState(false);
  const position = WIZARD_STEPS.indexOf(step) + 1;
  const progress = t('wizard.progress', {position, total: WIZARD_STEPS.length});
  const hasSaveFailed = trouble === 'unsaved';
  const saveColor = hasSaveFailed ? 'error' : 'muted';
  return (
    <View className={`${COLUMN} gap-3 pb-2.5 pt-4`}>
      <View className="flex-row items-center gap-3">
        <IconButton icon="close" label={t('wizard.close')} onPress={onClose} />
        <View className="-mr-3 flex-1 gap-0.5">
          <Text variant="overline" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
            {progress}
          </Text>
          {(hasSaveFailed || !isLargeText) && (
            <View className="flex-row items-center gap-1">
              <Icon
                name={hasSaveFailed ? 'alert-circle-outline' : 'check'}
                size={14}
                color={saveColor}
              />
              <Text
                variant="caption"
                color={saveColor}
                maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
                className="shrink">
                {t(hasSaveFailed ? 'wizard.notSaved' : 'wizard.saved')}
              </Text>
            </View>
          )}
        </View>
        {hasSaveFailed && (
          <IconButton icon="refresh" tone="error" label={t('common.retry')} onPress={onRetrySave} />
        )}
        <View className="-mr-3">
          <IconButton
            icon="trash-can-outline"
            tone="bare"
            label={t('wizard.delete.action')}
            onPress={onDelete}
          />
        </View>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={progress}
        aria-valuemin={1}
        aria-valuemax={WIZARD_STEPS.length}
        aria-valuenow={position}
        className="flex-row gap-1">
        {WIZARD_STEPS.map((each, index) => (
          <View
            key={each}
            className={`h-1.5 flex-1 rounded-full ${each === step ? 'bg-gold' : index < position ? 'bg-navy' : 'bg-line'}`}
          />
        ))}
      </View>
      {trouble === 'damaged' && !isDamageDismissed && (
        <Banner
          message={t('owner.trouble.damaged')}
          action={{label: t('common.close'), onPress: () => setDamageDismissed(true)}}
        />
      )}
    </View>
  );
}
