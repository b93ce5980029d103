import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {PdfIntake} from '../../hooks/usePdfIntake';
import {colors} from '../../theme/tokens';
import {pagerPhotoOf} from '../../utils/draftMedia';
import {PhotoPager} from '../media/PhotoPager';
import {MediaTrouble} from '../photos/MediaTrouble';
import {Banner} from '../ui/Banner';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {IntakeActions} from './IntakeActions';
import {PageList} from './PageList';

function OpenIntake({
  controls,
  intake,
  source,
  isBusy,
}: {controls: PdfIntake} & NonNullable<PdfIntake['shown']>) {
  const {t} = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  const [openPage, setOpenPage] = useState<number | null>(null);
  const {pages, pdfs, problems, cameraTrouble} = intake;
  const hasPages = pages.length > 0;

  if (isLeaving) {
    return (
      <ConfirmSheet
        destructive
        title={t('documents.discard.title')}
        message={t('documents.discard.message')}
        confirmLabel={t('documents.discard.confirm')}
        cancelLabel={t('common.back')}
        onClose={() => setLeaving(false)}
        onConfirm={() => {
          setLeaving(false);
          controls.close();
        }}
      />
    );
  }
  return (
    <>
      <Sheet
        title={intake.request.title}
        onClose={hasPages ? () => setLeaving(true) : controls.close}>
        {hasPages && (
          <>
            <Text>{t('documents.checkPages')}</Text>
            <PageList
              pages={pages}
              disabled={isBusy}
              onOpen={setOpenPage}
              onMove={controls.movePage}
              onRemove={controls.removePage}
            />
          </>
        )}
        {pdfs.length > 0 && (
          <Banner tone="success" message={t('documents.added', {count: pdfs.length})} />
        )}
        <MediaTrouble cameraTrouble={cameraTrouble} problems={problems} />
        {isBusy ? (
          <View role="status" className="items-center gap-3 py-8">
            <ActivityIndicator aria-hidden size="large" color={colors.navy} />
            <Text>{t('documents.preparing')}</Text>
          </View>
        ) : (
          <IntakeActions
            intake={intake}
            offersScan={!cameraTrouble && (hasPages || source !== 'import')}
            onMove={controls.make}
            onDone={controls.close}
          />
        )}
      </Sheet>
      {openPage !== null && (
        <PhotoPager
          photos={pages.map((page, index) =>
            pagerPhotoOf(page, t('documents.page', {number: index + 1})),
          )}
          startIndex={openPage}
          onClose={() => setOpenPage(null)}
        />
      )}
    </>
  );
}

export function PdfIntakeSheets({intake}: {intake: PdfIntake}) {
  return intake.shown && <OpenIntake controls={intake} {...intake.shown} />;
}
