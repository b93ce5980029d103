import {isAllowed, type Report, type Status} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Button} from '../ui/Button';
import {LeadPanel, PANEL_ACTION} from '../ui/LeadPanel';

interface ExpertFileReportProps {
  report: Report;
  status: Status;
  onOpen(report: Report): void;
  onReplace(): void;
}

export function ExpertFileReport({report, status, onOpen, onReplace}: ExpertFileReportProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <LeadPanel
      overline={t('expert.report.published')}
      title={t('expert.report.title')}
      message={format.facts(format.recent(report.uploadedAt), format.bytes(report.sizeBytes))}
      actions={
        <>
          <Button
            {...PANEL_ACTION}
            variant="accent"
            label={t('expert.report.open')}
            onPress={() => onOpen(report)}
          />
          {isAllowed('uploadReport', 'expert', status) && (
            <Button
              {...PANEL_ACTION}
              variant="onNavy"
              label={t('expert.action.replaceReport')}
              onPress={onReplace}
            />
          )}
        </>
      }
    />
  );
}
