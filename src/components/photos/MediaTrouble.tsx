import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice';
import {useMediaProblemText} from '../../hooks/useMediaProblemText';
import type {CameraTrouble} from '../../services/pdfIntake.service';
import {groupProblems, type MediaProblem} from '../../utils/mediaProblem';
import {Banner} from '../ui/Banner';

export interface MediaTroubleProps {
  cameraTrouble?: CameraTrouble | null;
  problems?: readonly MediaProblem[];
}

/** Why the camera stayed shut or a file was not added. */
export function MediaTrouble({cameraTrouble, problems = []}: MediaTroubleProps) {
  const {t} = useTranslation();
  const {links} = useDevice();
  const problemText = useMediaProblemText();
  const toSettings = {label: t('common.openSettings'), onPress: () => void links.openSettings()};
  return (
    <>
      {cameraTrouble && (
        <Banner
          icon="camera-off-outline"
          message={t(`photos.cameraTrouble.${cameraTrouble}`)}
          action={cameraTrouble === 'blocked' ? toSettings : undefined}
        />
      )}
      {groupProblems(problems).map(problem => (
        <Banner key={problem.reason} tone="error" message={problemText(problem)} />
      ))}
    </>
  );
}
