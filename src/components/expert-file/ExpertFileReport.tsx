import {isAllowed, type Report, type Status} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {Button} from '../ui/Button';
import {NavyPanel} from '../ui/NavyPanel';
import {Text} from '../ui/Text';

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
    <NavyPanel>
      <Text variant="overline" color="gold-light">
        {t('expert.report.published')}
      </Text>
      <View>
        <Text role="heading" variant="title" color="white">
          {t('expert.report.title')}
        </Text>
        <Text variant="caption" color="sky">
          {format.facts(format.recent(report.uploadedAt), format.bytes(report.sizeBytes))}
        </Text>
      </View>
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="accent"
          label={t('expert.report.open')}
          onPress={() => onOpen(report)}
          className="grow"
        />
        {isAllowed('uploadReport', 'expert', status) && (
          <Button
            size="small"
            variant="onNavy"
            label={t('expert.action.replaceReport')}
            onPress={onReplace}
            className="grow"
          />
        )}
      </View>
    </NavyPanel>
  );
}
