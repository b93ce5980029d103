import {launchImageLibrary} from 'react-native-image-picker';
import type {Gallery} from '../gallery';

export const gallery: Gallery = {
  async pick(limit) {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`The gallery failed: ${errorCode}`);
    }
    return assets.flatMap(({uri, fileName}) => (uri ? [{uri, name: fileName ?? ''}] : []));
  },
};
