import {
  accountChangesSchema,
  parsePhone,
  typedPhoneOf,
  type FaultCode,
  type TypedPhone,
} from '@heemfolio/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useController, useForm, type FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PhoneField} from '../../components/availability/PhoneField';
import {Button} from '../../components/ui/Button';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {Header} from '../../components/ui/Header';
import {Screen, ScreenScroll, StickyFooter} from '../../components/ui/Screen';
import {Text} from '../../components/ui/Text';
import {TextField} from '../../components/ui/TextField';
import {useAccountActions} from '../../hooks/useAccountActions';
import {useFaultText} from '../../hooks/useErrorText';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';

/** An emptied field removes the detail. */
const detailsSchema = z
  .custom<{name: string; phone: TypedPhone}>()
  .transform(({name, phone}): z.input<typeof accountChangesSchema> => ({
    name: name.trim() || null,
    phone: parsePhone(phone)?.e164 ?? (phone.number.trim() || null),
  }))
  .pipe(accountChangesSchema);

export function DetailsScreen({navigation}: ScreenProps<'Details'>) {
  const {t} = useTranslation();
  const faultText = useFaultText();
  const {user} = useSession();
  const {saveDetails} = useAccountActions();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {name: user?.name ?? '', phone: typedPhoneOf(user?.phone ?? null)},
  });
  const name = useController({control, name: 'name'});
  const phone = useController({control, name: 'phone'});
  const wordsFor = (error?: FieldError) => error && faultText(error.message as FaultCode);

  usePreventRemove(formState.isDirty && !saveDetails.isSuccess, ({data}) =>
    setLeaving(data.action),
  );
  useEffect(() => {
    if (saveDetails.isSuccess) {
      navigation.goBack();
    }
  }, [saveDetails.isSuccess, navigation]);

  return (
    <Screen>
      <Header title={t('account.details.title')} onBack={navigation.goBack} />
      <ScreenScroll>
        {user && <Text>{t(`account.details.use.${user.role}`)}</Text>}
        <TextField
          label={t('terms.field.name')}
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          value={name.field.value}
          error={wordsFor(name.fieldState.error)}
          onChangeText={name.field.onChange}
        />
        <PhoneField
          label={t('terms.field.phone')}
          value={phone.field.value}
          error={wordsFor(phone.fieldState.error)}
          onChange={phone.field.onChange}
        />
      </ScreenScroll>
      <StickyFooter>
        <Button
          className="flex-1"
          label={t('common.save')}
          busy={saveDetails.isPending}
          onPress={handleSubmit(changes => saveDetails.mutate(changes))}
        />
      </StickyFooter>
      {leaving && (
        <ConfirmSheet
          destructive
          title={t('account.details.leaveTitle')}
          message={t('account.details.leaveMessage')}
          confirmLabel={t('account.details.leave')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
