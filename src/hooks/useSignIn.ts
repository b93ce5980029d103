import {Refusal} from '@heemfolio/contract';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {signInWithPasskey} from '../services/passkey.service';
import {useApi} from './useApi';
import {useDevice} from './useDevice';
import {useErrorText} from './useErrorText';
import {useLanguage} from './useLanguage';
import {useSession} from './useSession';

export function useSignIn() {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const api = useApi();
  const {passkeys} = useDevice();
  const {language} = useLanguage();
  const {signIn} = useSession();

  const sendCode = useMutation({
    mutationFn: (email: string) => api.call('requestCode', {body: {email, language}}),
  });
  const verifyCode = useMutation({
    mutationFn: (body: {email: string; code: string}) => api.call('verifyCode', {body}),
    onSuccess: session => signIn(session),
  });
  const tryPasskey = useMutation({
    mutationFn: () => signInWithPasskey(api, passkeys),
    onSuccess: session => session && signIn(session),
  });

  function describeError(error: Error): string {
    const waitSeconds =
      error instanceof Refusal && error.code === 'rate_limited' && error.details.retryAfterSeconds;
    return waitSeconds
      ? t('auth.tryAgainIn', {count: Math.ceil(waitSeconds / 60)})
      : errorText(error);
  }

  const {error} = [sendCode, verifyCode, tryPasskey].reduce((latest, attempt) =>
    attempt.submittedAt > latest.submittedAt ? attempt : latest,
  );
  const errorMessage = error ? describeError(error) : undefined;
  const isCodeInvalid = error instanceof Refusal && error.code === 'code_invalid';

  return {
    sendCode,
    verifyCode,
    tryPasskey,
    errorMessage,
    isCodeInvalid,
    supportsPasskeys: passkeys.isSupported(),
  };
}
