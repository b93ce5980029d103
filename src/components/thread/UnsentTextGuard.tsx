import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../ui/ConfirmSheet';

/** Asks before the screen is left with words that were never sent. */
export function UnsentTextGuard({hasText}: {hasText: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasText, ({data}) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        destructive
        title={t('file.unsent.title')}
        message={t('file.unsent.message')}
        confirmLabel={t('file.unsent.discard')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
