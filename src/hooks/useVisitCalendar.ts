import type {Appointment, OwnerFile} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../utils/showToast';
import {useErrorText} from './useErrorText';
import {useAccount} from './useRuntime';

/** `isBlocked` means that only Settings can give the permission. */
export function useVisitCalendar(file: OwnerFile, visit: Appointment) {
  const {t} = useTranslation();
  const {calendar} = useAccount();
  const errorText = useErrorText();
  const [isBlocked, setBlocked] = useState(false);

  async function add(): Promise<void> {
    try {
      const {outcome} = await calendar.add(file, visit);
      setBlocked(outcome === 'blocked');
      if (outcome !== 'blocked') {
        showToast(outcome === 'saved' ? 'success' : 'info', t(`owner.calendar.${outcome}`));
      }
    } catch (error) {
      showToast('error', errorText(error));
    }
  }

  return {add, isBlocked};
}
