import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteAccountSheet} from '../../components/account/DeleteAccountSheet';
import {DownloadSheet} from '../../components/account/DownloadSheet';
import {Identity} from '../../components/account/Identity';
import {LanguageSheet} from '../../components/account/LanguageSheet';
import {SignOutSheet} from '../../components/account/SignOutSheet';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {Divided} from '../../components/ui/Divided';
import {Header} from '../../components/ui/Header';
import {ListRow} from '../../components/ui/ListRow';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {TextButton} from '../../components/ui/TextButton';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useSession} from '../../hooks/useSession';
import {LANGUAGE_NAMES} from '../../i18n';
import type {ScreenProps} from '../../navigation/types';

const SHEETS = {
  language: LanguageSheet,
  download: DownloadSheet,
  signOut: SignOutSheet,
  delete: DeleteAccountSheet,
};

/** The owner's tab, and a page that experts reach from their inbox. */
export function AccountScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<ScreenProps<'Account'>['navigation']>();
  const isTab = useRoute().name !== 'Account';
  const {user} = useSession();
  const {language} = useLanguage();
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  if (!user) {
    return null;
  }
  const isOwner = user.role === 'owner';
  const details = [user.name, user.phone && format.phone(user.phone)].filter(Boolean).join('\n');
  const OpenSheet = sheet && SHEETS[sheet];

  return (
    <Screen>
      <Header title={t('common.tab.account')} onBack={isTab ? undefined : navigation.goBack} />
      <ScreenScroll>
        <Identity user={user} />
        <Card rows>
          <Divided>
            <ListRow
              icon="card-account-phone-outline"
              title={t('account.details.title')}
              subtitle={details || t('account.details.none')}
              onPress={() => navigation.navigate('Details')}
            />
            <ListRow
              icon="translate"
              title={t('account.language')}
              subtitle={LANGUAGE_NAMES[language]}
              onPress={() => setSheet('language')}
            />
            <ListRow
              icon="fingerprint"
              title={t('account.passkeys.title')}
              subtitle={t('account.passkeys.summary')}
              onPress={() => navigation.navigate('Passkeys')}
            />
          </Divided>
        </Card>
        <Card rows>
          <Divided>
            {isOwner && (
              <ListRow
                icon="tray-arrow-down"
                title={t('account.download.title')}
                onPress={() => setSheet('download')}
              />
            )}
            <ListRow
              icon="shield-lock-outline"
              title={t('account.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Divided>
        </Card>
        <Button
          variant="outline"
          icon="logout"
          label={t('account.signOut.title')}
          onPress={() => setSheet('signOut')}
        />
        {isOwner && (
          <TextButton
            className="self-center"
            color="error"
            label={t('account.delete.title')}
            onPress={() => setSheet('delete')}
          />
        )}
      </ScreenScroll>
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
