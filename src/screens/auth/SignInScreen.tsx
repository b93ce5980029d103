import {codeRequestSchema, type FaultCode} from '@heemfolio/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {BrandBar} from '../../components/auth/BrandBar';
import {Welcome} from '../../components/auth/Welcome';
import {Banner} from '../../components/ui/Banner';
import {Button} from '../../components/ui/Button';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {Text} from '../../components/ui/Text';
import {TextButton} from '../../components/ui/TextButton';
import {TextField} from '../../components/ui/TextField';
import {useFaultText} from '../../hooks/useErrorText';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useSession} from '../../hooks/useSession';
import {useSignIn} from '../../hooks/useSignIn';
import type {ScreenProps} from '../../navigation/types';

const MIN_HEIGHT_FOR_DRAWING = 680;

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const faultText = useFaultText();
  const {height, fontScale} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const {hasExpired} = useSession();
  const {sendCode, tryPasskey, errorMessage, supportsPasskeys} = useSignIn();
  const form = useForm({resolver: zodResolver(codeRequestSchema), defaultValues: {email: ''}});
  const {field, fieldState} = useController({control: form.control, name: 'email'});
  const wasPasskeyUnavailable = tryPasskey.data === null;
  const isPasskeyPrimary = supportsPasskeys && !wasPasskeyUnavailable;

  function continueByCode(isFallback = false) {
    void form.handleSubmit(({email}) =>
      sendCode.mutate(email, {
        onSuccess: () => navigation.navigate('SignInCode', {email, isFallback}),
      }),
    )();
  }

  function fallBackToCode() {
    if (form.getValues('email').trim()) {
      continueByCode(true);
    } else {
      form.setFocus('email');
    }
  }

  function continueByPasskey() {
    tryPasskey.mutate(undefined, {
      onSuccess: session => !session && navigation.isFocused() && fallBackToCode(),
    });
  }

  return (
    <Screen>
      <ScreenScroll>
        <BrandBar />
        {!isKeyboardVisible && !isLargeText && (
          <Welcome withDrawing={height / fontScale >= MIN_HEIGHT_FOR_DRAWING} />
        )}
        {hasExpired && <Banner tone="info" message={t('auth.expired')} />}
        {wasPasskeyUnavailable && sendCode.isIdle && (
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
        {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
        {supportsPasskeys && (
          <Button
            variant={isPasskeyPrimary ? 'primary' : 'outline'}
            icon="fingerprint"
            label={t('auth.usePasskey')}
            busy={tryPasskey.isPending}
            onPress={continueByPasskey}
          />
        )}
        <Button
          variant={isPasskeyPrimary ? 'outline' : 'primary'}
          label={t('auth.sendCode')}
          busy={sendCode.isPending}
          onPress={continueByCode}
        />
        {isLargeText && <Welcome withDrawing={false} />}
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
