import {Refusal} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import type {SendFailure} from '../types/queue.types';
import {useErrorText} from './useErrorText';

/** Words for why the queue gave up. */
export function useFailureText(): (failure: SendFailure) => string {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return ({cause, fields}) => {
    if (cause === 'copy_lost') {
      return t('sending.copyLost');
    }
    return cause === 'unreachable' || cause === 'unexpected'
      ? t(`errors.${cause}`)
      : errorText(new Refusal(cause, {fields}));
  };
}
