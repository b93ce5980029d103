import Pdf from 'react-native-pdf';
import {colors} from '../../theme/tokens';
import type {PdfViewProps} from '../pdfView';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

export function PdfView({uri, onPage, onError}: PdfViewProps) {
  return (
    <Pdf
      style={{flex: 1, backgroundColor: colors.panel}}
      source={{uri}}
      // Its default would skip certificate checks, should a remote address ever get here.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      onLoadComplete={pageCount => onPage(1, pageCount)}
      onPageChanged={onPage}
      onError={() => onError()}
    />
  );
}
