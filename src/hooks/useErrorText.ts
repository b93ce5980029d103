import {LIMITS, MB, Refusal, luxembourgYear, type FaultCode} from '@heemfolio/contract';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Unreachable} from '../api/backend';
import {useFormat} from './useFormat';

export function isUnreachable(error: unknown): boolean {
  return error instanceof Unreachable;
}

function boundsOf(fault: FaultCode): {min: number; max: number} {
  switch (fault) {
    case 'floor_area_range':
      return LIMITS.floorArea;
    case 'land_area_range':
      return LIMITS.landArea;
    case 'year_built_range':
      return {min: LIMITS.earliestYearBuilt, max: luxembourgYear(Date.now())};
    case 'room_count_range':
      return LIMITS.roomCount;
    case 'floor_range':
      return LIMITS.floor;
    default:
      return {min: 0, max: LIMITS.slotDaysAhead};
  }
}

/** Words for why one field was refused. */
export function useFaultText(): (fault: FaultCode) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return useCallback(
    fault => {
      const {min, max} = boundsOf(fault);
      const show = fault === 'year_built_range' ? String : format.number;
      return t(`errors.fault.${fault}`, {min: show(min), max: show(max)});
    },
    [t, format],
  );
}

/** Words for anything that a call can throw. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  const faultText = useFaultText();
  return useCallback(
    error => {
      if (!(error instanceof Refusal)) {
        return t(isUnreachable(error) ? 'errors.unreachable' : 'errors.unexpected');
      }
      const [fault] = error.details.fields ?? [];
      const limit = error.code === 'file_too_large' ? LIMITS.fileBytes : LIMITS.mediaBytes;
      return fault
        ? faultText(fault.code)
        : t(`errors.code.${error.code}`, {megabytes: limit / MB});
    },
    [t, faultText],
  );
}
