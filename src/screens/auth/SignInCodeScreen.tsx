import {LIMITS} from '@heemfolio/contract';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {CodeField} from '../../components/auth/CodeField';
import {Banner} from '../../components/ui/Banner';
import {Button} from '../../components/ui/Button';
import {Header} from '../../components/ui/Header';
import {IconDisc} from '../../components/ui/IconDisc';
import {Screen, ScreenScroll} from '../../components/ui/Screen';
import {Text} from '../../components/ui/Text';
import {TextButton} from '../../components/ui/TextButton';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useSignIn} from '../../hooks/useSignIn';
import type {ScreenProps} from '../../navigation/types';
import {showToast} from '../../utils/showToast';

export function SignInCodeScreen({navigation, route}: ScreenProps<'SignInCode'>) {
  const {email, isFallback} = route.params;
  const {t} = useTranslation();
  const {sendCode, verifyCode, errorMessage, isCodeInvalid} = useSignIn();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [code, setCode] = useState('');
  const input = useRef<TextInput>(null);

  function enterCode(digits: string) {
    if (verifyCode.isPending) {
      return;
    }
    setCode(digits);
    if (digits.length === LIMITS.codeDigits) {
      verifyCode.mutate({email, code: digits});
    } else {
      verifyCode.reset();
      sendCode.reset();
    }
  }

  function resendCode() {
    sendCode.mutate(email, {
      onSuccess() {
        setCode('');
        input.current?.focus();
        showToast('success', t('auth.code.resent'));
      },
    });
  }

  return (
    <Screen>
      <Header title={t('auth.code.title')} onBack={navigation.goBack} />
      <ScreenScroll>
        {isFallback && <Banner tone="info" message={t('auth.noPasskeyCodeSent')} />}
        <View className="items-center gap-1 py-3">
          {!isKeyboardVisible && <IconDisc icon="email-open-outline" tone="waiting" size={72} />}
          <Text className="mt-2 text-center">{t('auth.code.sentTo')}</Text>
          <Text variant="heading" className="max-w-full text-center">
            {email}
          </Text>
        </View>
        <CodeField
          ref={input}
          value={code}
          error={isCodeInvalid ? errorMessage : undefined}
          onChange={digits => digits !== code && enterCode(digits)}
          onSubmit={() => enterCode(code)}
        />
        {errorMessage && !isCodeInvalid ? <Banner tone="error" message={errorMessage} /> : null}
        <Button
          label={t('auth.code.submit')}
          busy={verifyCode.isPending}
          disabled={code.length < LIMITS.codeDigits}
          onPress={() => enterCode(code)}
        />
        <View className="mt-2 items-center">
          <Text variant="caption" className="text-center">
            {t('auth.code.help', {minutes: LIMITS.codeMinutes})}
          </Text>
          <TextButton
            label={t('auth.code.resend')}
            disabled={sendCode.isPending}
            onPress={resendCode}
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
