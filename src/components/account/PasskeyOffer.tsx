import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePasskeys} from '../../hooks/usePasskeys';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';

/** Shown to an account without a passkey, until it adds one or declines. */
export function PasskeyOffer() {
  const {t} = useTranslation();
  const {isOfferDue, add, closeOffer} = usePasskeys();
  if (!isOfferDue) {
    return null;
  }
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconDisc icon="fingerprint" tone="info" />
        <View className="flex-1">
          <Text variant="strong">{t('account.passkeys.summary')}</Text>
          <Text variant="caption">{t('account.passkeys.offer')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-5">
        <TextButton label={t('account.passkeys.notNow')} color="secondary" onPress={closeOffer} />
        <Button
          size="small"
          variant="secondary"
          className="max-w-full"
          label={t('account.passkeys.add')}
          busy={add.isPending}
          onPress={add.mutate}
        />
      </View>
    </Card>
  );
}
