import {DOCUMENT_TYPE} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {PdfPages} from '../../components/media/PdfPages';
import {Button} from '../../components/ui/Button';
import {Header} from '../../components/ui/Header';
import {Screen, StickyFooter} from '../../components/ui/Screen';
import {useDevice} from '../../hooks/useDevice';
import {useFile} from '../../hooks/useFile';
import {useMediaFile} from '../../hooks/useMediaFile';
import type {ScreenProps} from '../../navigation/types';
import type {RemoteMedia} from '../../types/media.types';
import {showToast} from '../../utils/showToast';

type ViewerProps = ScreenProps<'Pdf'>['route']['params'] & {onBack(): void};

function PdfViewer({title, source, saveAs, onBack}: ViewerProps) {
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
      <Header title={title} onBack={onBack} />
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

/** Follows a replacement at once, since the replaced report may be someone else's. */
function ReportViewer({source, ...props}: ViewerProps & {source: RemoteMedia}) {
  const mediaRef = useFile(source.fileId).data?.report?.mediaRef ?? source.mediaRef;
  return <PdfViewer {...props} source={{...source, mediaRef}} />;
}

export function PdfScreen({navigation, route}: ScreenProps<'Pdf'>) {
  const {source} = route.params;
  const props = {...route.params, onBack: navigation.goBack};
  return source.kind === 'report' ? (
    <ReportViewer {...props} source={source} />
  ) : (
    <PdfViewer {...props} />
  );
}
