import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {PdfIntake} from '../../hooks/usePdfIntake';
import type {PageProgress} from '../../services/pdfIntake.service';
import {colors} from '../../theme/tokens';
import type {LocalPhoto} from '../../types/media.types';
import {pagerPhotoOf} from '../../utils/draftMedia';
import {PhotoPager} from '../media/PhotoPager';
import {MediaTrouble} from '../photos/MediaTrouble';
import {Banner} from '../ui/Banner';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {IntakeActions} from './IntakeActions';
import {PageList} from './PageList';

function IntakeProgress({progress}: {progress?: PageProgress}) {
  const {t} = useTranslation();
  useAnnouncement(t('documents.preparing'));
  return (
    <View role="status" className="items-center gap-3 py-8">
      <ActivityIndicator aria-hidden size="large" color={colors.navy} />
      <Text className="text-center">
        {progress ? t('documents.preparingPage', {...progress}) : t('documents.preparing')}
      </Text>
    </View>
  );
}

function OpenIntake({
  controls,
  intake,
  source,
  isBusy,
  progress,
}: {controls: PdfIntake} & NonNullable<PdfIntake['state']>) {
  const {t} = useTranslation();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const [pageToRemove, setPageToRemove] = useState<LocalPhoto | null>(null);
  const [openPageIndex, setOpenPageIndex] = useState<number | null>(null);
  const {pages, pdfs, problems, cameraTrouble} = intake;
  const hasPages = pages.length > 0 || progress !== undefined;

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        destructive
        title={t('documents.discard.title')}
        message={t('documents.discard.message')}
        confirmLabel={t('documents.discard.confirm')}
        cancelLabel={t('common.back')}
        onClose={() => setConfirmingDiscard(false)}
        onConfirm={controls.close}
      />
    );
  }
  return (
    <>
      <Sheet
        title={intake.request.title}
        onClose={hasPages ? () => setConfirmingDiscard(true) : controls.close}>
        {pdfs.length > 0 && (
          <Banner tone="success" message={t('documents.added', {count: pdfs.length})} />
        )}
        <MediaTrouble cameraTrouble={cameraTrouble} problems={problems} />
        {hasPages && !isBusy && (
          <>
            <Text>{t('documents.checkPages')}</Text>
            <PageList
              pages={pages}
              onOpen={setOpenPageIndex}
              onMove={controls.movePage}
              onRemove={setPageToRemove}
            />
          </>
        )}
        {isBusy ? (
          <IntakeProgress progress={progress} />
        ) : (
          <IntakeActions
            intake={intake}
            offersScan={cameraTrouble !== 'unavailable' && (hasPages || source !== 'import')}
            onAction={controls.runAction}
            onDone={controls.close}
          />
        )}
      </Sheet>
      {pageToRemove && (
        <ConfirmSheet
          destructive
          title={t('documents.removePage.title')}
          message={t('documents.removePage.message')}
          confirmLabel={t('common.remove')}
          onClose={() => setPageToRemove(null)}
          onConfirm={() => {
            controls.removePage(pageToRemove);
            setPageToRemove(null);
          }}
        />
      )}
      {openPageIndex !== null && (
        <PhotoPager
          photos={pages.map((page, index) =>
            pagerPhotoOf(page, t('documents.page', {number: index + 1})),
          )}
          startIndex={openPageIndex}
          onClose={() => setOpenPageIndex(null)}
        />
      )}
    </>
  );
}

export function PdfIntakeSheets({intake}: {intake: PdfIntake}) {
  return intake.state && <OpenIntake controls={intake} {...intake.state} />;
}
