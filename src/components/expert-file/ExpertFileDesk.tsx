import {isAllowed, type ExpertFile, type Report} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Divided} from '../ui/Divided';
import {ListRow} from '../ui/ListRow';

interface ExpertFileDeskProps {
  file: ExpertFile;
  onOpenReport(report: Report): void;
  onPickReport(): void;
  onOpenNotes(): void;
}

/** The experts' own work on the file: the report and the private notes. */
export function ExpertFileDesk({
  file,
  onOpenReport,
  onPickReport,
  onOpenNotes,
}: ExpertFileDeskProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {report, privateNotes} = file;
  return (
    <Card rows>
      <Divided>
        {report && (
          <ListRow
            icon="file-check-outline"
            tone="gold"
            title={t('expert.report.title')}
            subtitle={format.facts(
              format.recent(report.uploadedAt),
              format.bytes(report.sizeBytes),
            )}
            onPress={() => onOpenReport(report)}
            endIcon={null}
            actions={
              isAllowed('uploadReport', 'expert', file.status) && (
                <Button
                  size="small"
                  variant="secondary"
                  label={t('expert.report.replace')}
                  spokenLabel={t('expert.action.replaceReport')}
                  onPress={onPickReport}
                />
              )
            }
          />
        )}
        <ListRow
          icon="lock-outline"
          tone={privateNotes.length > 0 ? 'info' : 'neutral'}
          title={t('file.notes.title')}
          subtitle={
            privateNotes.length > 0
              ? t('expert.notes', {count: privateNotes.length})
              : t('file.notes.emptyTitle')
          }
          onPress={onOpenNotes}
        />
      </Divided>
    </Card>
  );
}
