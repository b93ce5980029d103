import {isAllowed, isVisitUpcoming} from '@heemfolio/contract';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {FileAbsent} from '../../components/file/FileAbsent';
import {PdfPages} from '../../components/media/PdfPages';
import {Button} from '../../components/ui/Button';
import {Header} from '../../components/ui/Header';
import {NavyPanel} from '../../components/ui/NavyPanel';
import {COLUMN, Screen, StickyFooter} from '../../components/ui/Screen';
import {Text} from '../../components/ui/Text';
import {useDevice} from '../../hooks/useDevice';
import {useExpertFile} from '../../hooks/useFile';
import {useFormat} from '../../hooks/useFormat';
import {useQueue} from '../../hooks/useQueue';
import type {ScreenProps} from '../../navigation/types';

/** Shows the PDF beside its recipient, so that nobody gets a stranger's valuation. */
export function ReportPreviewScreen({navigation, route}: ScreenProps<'ReportPreview'>) {
  const {fileId, pdf} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const {files} = useDevice();
  const queue = useQueue();
  const query = useExpertFile(fileId);
  const [isQueued, setQueued] = useState(false);
  const file = query.data;

  useEffect(() => {
    if (isQueued) {
      navigation.goBack();
      return;
    }
    return navigation.addListener('beforeRemove', () => void files.remove(pdf.path));
  }, [isQueued, navigation, files, pdf.path]);

  if (!file) {
    return <FileAbsent query={query} onBack={navigation.goBack} />;
  }

  const publish = () => {
    setQueued(true);
    void queue.sendReport(fileId, pdf, file.version);
  };

  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={t('expert.report.check')}
        onBack={navigation.goBack}
      />
      {/* With large text, the panel would otherwise push the PDF and the footer off screen. */}
      <ScrollView className="max-h-[40%] grow-0">
        <View className={`${COLUMN} pb-3.5 pt-1.5`}>
          <NavyPanel className="gap-0.5 px-[18px] py-3.5">
            <Text variant="overline" color="gold-light">
              {t('expert.report.goesTo')}
            </Text>
            <Text variant="heading" color="white">
              {file.contact?.name ?? t('expert.withheld')}
            </Text>
            {file.property && (
              <Text
                variant="caption"
                color="sky">{`${file.property.addressLine}, ${format.town(file.property)}`}</Text>
            )}
            {file.appointment && isVisitUpcoming(file.appointment, Date.now()) && (
              <Text
                variant="label"
                color="gold-light"

                className="mt-1.5">
                {t('expert.report.cancelsVisit', {
                  time: format.dateTime(file.appointment.startsAt),
                })}
              </Text>
            )}
          </NavyPanel>
        </View>
      </ScrollView>
      <PdfPages source={{kind: 'local', path: pdf.path}} />
      <StickyFooter>
        <Button
          icon="send"
          label={t(file.report ? 'expert.report.publishInstead' : 'expert.report.publish')}
          disabled={isQueued || !isAllowed('uploadReport', 'expert', file.status)}
          onPress={publish}
          className="flex-1"
        />
      </StickyFooter>
    </Screen>
  );
}
