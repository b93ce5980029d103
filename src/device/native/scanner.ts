import DocumentScanner from 'react-native-document-scanner-plugin';
import type {Scanner} from '../scanner';

export const scanner: Scanner = {
  async scan() {
    try {
      const {scannedImages: pageUris = []} = await DocumentScanner.scanDocument();
      return pageUris.length > 0 ? {outcome: 'scanned', pageUris} : {outcome: 'cancelled'};
    } catch {
      // No Google Play services on Android, no camera on iOS.
      return {outcome: 'unavailable'};
    }
  },
};
