import {isAllowed, type ExpertFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {Banner} from '../ui/Banner';

interface ExpertFileWarningsProps {
  file: ExpertFile;
  readerId: string | undefined;
  onTakeOver(): void;
  onOpenFile(fileId: string): void;
}

export function ExpertFileWarnings({
  file,
  readerId,
  onTakeOver,
  onOpenFile,
}: ExpertFileWarningsProps) {
  const {t} = useTranslation();
  const {assignee} = file;
  return (
    <>
      {file.sameAddressFiles.map(({id, fileNumber}) => (
        <Banner
          key={id}
          icon="home-alert-outline"
          message={t('expert.sameAddress')}
          action={{label: fileNumber, onPress: () => onOpenFile(id)}}
        />
      ))}
      {assignee?.id !== readerId && isAllowed('takeOver', 'expert', file.status) && (
        <Banner
          tone="info"
          icon="account-outline"
          message={
            assignee ? t('expert.assignedTo', {name: assignee.name}) : t('expert.unassigned')
          }
          action={{label: t('expert.action.takeOver'), onPress: onTakeOver}}
        />
      )}
    </>
  );
}
