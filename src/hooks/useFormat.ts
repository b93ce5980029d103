import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormat, type Format} from '../i18n/format';

export function useFormat(): Format {
  const {t} = useTranslation();
  return useMemo(() => createFormat(t), [t]);
}
