import type {Channel} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {showToast} from '../utils/showToast';
import {useDevice} from './useDevice';

const SCHEMES = {phone: 'tel', sms: 'sms', email: 'mailto'} as const;

/** Hands a phone number or e-mail address to the app that can use it. */
export function useReachOut() {
  const {t} = useTranslation();
  const {links} = useDevice();
  return async (channel: Channel, address: string): Promise<void> => {
    if (!(await links.open(`${SCHEMES[channel]}:${address}`))) {
      showToast('info', t('expert.contact.noApp', {address}));
    }
  };
}
