import {DOCUMENT_TYPE} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {PdfPages} from '../../components/media/PdfPages';
import {Button} from '../../components/ui/Button';
import {Header} from '../../components/ui/Header';
import {Screen, StickyFooter} from '../../components/ui/Screen';
import {useDevice} from '../../hooks/useDevice';
import {useMediaFile} from '../../hooks/useMediaFile';
import type {ScreenProps} from '../../navigation/types';
import {showToast} from '../../utils/showToast';

export function PdfScreen({navigation, route}: ScreenProps<'Pdf'>) {
  const {title, source, saveAs} = route.params;
  const {t} = useTranslation();
  const {filePicker} = useDevice();
  const pdf = useMediaFile(source).data;

  async function saveCopy(path: string, name: string) {
    try {
      if ((await filePicker.saveCopy({path, name, mimeType: DOCUMENT_TYPE})) === 'saved') {
        showToast('success', t('file.copySaved'));
      }
    } catch {
      showToast('error', t('file.copyFailed'));
    }
  }

  return (
    <Screen>
      <Header title={title} onBack={navigation.goBack} />
      <PdfPages source={source} />
      {saveAs && pdf && (
        <StickyFooter>
          <Button
            icon="tray-arrow-down"
            label={t('file.saveCopy')}
            onPress={() => saveCopy(pdf.path, saveAs)}
            className="flex-1"
          />
        </StickyFooter>
      )}
    </Screen>
  );
}
