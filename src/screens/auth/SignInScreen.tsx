import {codeRequestSchema, type FaultCode} from '@heemfolio/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {BrandBar} from '../../components/auth/BrandBar';
import {Welcome} from '../../components/auth/Welcome';
import {Banner} from '../../components/ui/Banner';
import {Button} from '../../components/ui/Button';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {Text} from '../../components/ui/Text';
import {TextButton} from '../../components/ui/TextButton';
import {TextField} from '../../components/ui/TextField';
import {useFaultText} from '../../hooks/useErrorText';
import {useSession} from '../../hooks/useSession';
import {useSignIn} from '../../hooks/useSignIn';
import type {ScreenProps} from '../../navigation/types';

const HEIGHT_FOR_DRAWING = 680;

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const faultText = useFaultText();
  const {height} = useSafeAreaFrame();
  const {hasExpired} = useSession();
  const {sendCode, tryPasskey, problem, hasPasskeys} = useSignIn();
  const form = useForm({resolver: zodResolver(codeRequestSchema), defaultValues: {email: ''}});
  const {field, fieldState} = useController({control: form.control, name: 'email'});

  function continueByCode(isFallback = false) {
    void form.handleSubmit(({email}) =>
      sendCode.mutate(email, {
        onSuccess: () => navigation.navigate('SignInCode', {email, isFallback}),
      }),
    )();
  }

  function continueByPasskey() {
    tryPasskey.mutate(undefined, {
      onSuccess: session => !session && navigation.isFocused() && continueByCode(true),
    });
  }

  return (
    <Screen>
      <ScreenScroll>
        <BrandBar />
        <Welcome withDrawing={height >= HEIGHT_FOR_DRAWING} />
        {hasExpired && <Banner tone="info" message={t('auth.expired')} />}
        {tryPasskey.data === null && sendCode.isIdle && (
          <Banner tone="info" message={t('auth.noPasskeyEnterEmail')} />
        )}
        <TextField
          ref={field.ref}
          className="mt-2"
          label={t('terms.field.email')}
          icon="email-outline"
          placeholder={t('auth.emailExample')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={field.value}
          error={fieldState.error && faultText(fieldState.error.message as FaultCode)}
          onChangeText={field.onChange}
          onSubmitEditing={() => !sendCode.isPending && continueByCode()}
        />
        {problem ? <Banner tone="error" message={problem} /> : null}
        {hasPasskeys && (
          <Button
            icon="fingerprint"
            label={t('auth.usePasskey')}
            busy={tryPasskey.isPending}
            onPress={continueByPasskey}
          />
        )}
        <Button
          variant={hasPasskeys ? 'outline' : 'primary'}
          label={t('auth.sendCode')}
          busy={sendCode.isPending}
          onPress={continueByCode}
        />
        <View className="mt-2 items-center">
          <Text variant="caption" className="text-center">
            {t('auth.dataUse')}
          </Text>
          <TextButton
            label={t('auth.howProtected')}
            color="secondary"
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
