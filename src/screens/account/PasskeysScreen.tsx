import type {Passkey} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {Divided} from '../../components/ui/Divided';
import {EmptyState} from '../../components/ui/EmptyState';
import {ErrorState} from '../../components/ui/ErrorState';
import {Header} from '../../components/ui/Header';
import {IconButton} from '../../components/ui/IconButton';
import {ListRow} from '../../components/ui/ListRow';
import {Screen, ScreenScroll, StickyFooter} from '../../components/ui/Screen';
import {Skeleton} from '../../components/ui/Skeleton';
import {Text} from '../../components/ui/Text';
import {useFormat} from '../../hooks/useFormat';
import {usePasskeys} from '../../hooks/usePasskeys';
import type {ScreenProps} from '../../navigation/types';

function PasskeyRow({passkey, onRemove}: {passkey: Passkey; onRemove(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const title = t('account.passkeys.addedOn', {date: format.date(passkey.createdAt, 'withYear')});
  return (
    <ListRow
      icon="fingerprint"
      tone="info"
      title={title}
      subtitle={
        passkey.lastUsedAt
          ? t('account.passkeys.lastUsed', {when: format.recent(passkey.lastUsedAt)})
          : t('account.passkeys.unused')
      }
      actions={
        <IconButton
          icon="trash-can-outline"
          tone="bare"
          label={`${t('common.remove')}: ${title}`}
          onPress={onRemove}
        />
      }
    />
  );
}

export function PasskeysScreen({navigation}: ScreenProps<'Passkeys'>) {
  const {t} = useTranslation();
  const {isSupported, list, add, remove} = usePasskeys();
  const [removingId, setRemovingId] = useState<string>();
  const closeSheet = () => setRemovingId(undefined);

  return (
    <Screen>
      <Header title={t('account.passkeys.title')} onBack={navigation.goBack} />
      <ScreenScroll>
        {list.isPending && <Skeleton rows={1} />}
        {list.isLoadingError && <ErrorState error={list.error} onRetry={list.refetch} />}
        {list.data?.length === 0 && (
          <EmptyState
            icon="fingerprint"
            tone="info"
            title={t('account.passkeys.none')}
            message={t('account.passkeys.explanation')}
          />
        )}
        {list.data && list.data.length > 0 && (
          <>
            <Text>{t('account.passkeys.explanation')}</Text>
            <Card rows>
              <Divided>
                {list.data.map(passkey => (
                  <PasskeyRow
                    key={passkey.id}
                    passkey={passkey}
                    onRemove={() => setRemovingId(passkey.id)}
                  />
                ))}
              </Divided>
            </Card>
          </>
        )}
      </ScreenScroll>
      {isSupported && list.data && (
        <StickyFooter>
          <Button
            className="flex-1"
            icon="plus"
            label={t('account.passkeys.add')}
            busy={add.isPending}
            onPress={add.mutate}
          />
        </StickyFooter>
      )}
      {removingId !== undefined && (
        <ConfirmSheet
          destructive
          title={t('account.passkeys.removeTitle')}
          message={t('account.passkeys.removeMessage')}
          confirmLabel={t('common.remove')}
          busy={remove.isPending}
          onConfirm={() => remove.mutate(removingId, {onSuccess: closeSheet})}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
