import {LIMITS, MB} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import type {MediaProblem} from '../utils/mediaProblem';

/** Words for why a picture or PDF was not added, and what to do instead. */
export function useMediaProblemText(): (problem: MediaProblem) => string {
  const {t} = useTranslation();
  return ({reason, name}) => {
    const limit = reason === 'file_too_large' ? LIMITS.fileBytes : LIMITS.mediaBytes;
    const why = t(`documents.problem.${reason}`, {megabytes: limit / MB});
    return name ? t('documents.notAdded', {name, why}) : why;
  };
}
