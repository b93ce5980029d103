import {Platform} from 'react-native';
import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import type {Gallery, PickedPicture} from '../gallery';

let isPickPending = false;

/** On iOS `fileName` is a random UUID, which would mean nothing in an error message. */
function getDisplayName({fileName = ''}: Asset): string {
  return Platform.OS === 'ios' ? '' : fileName;
}

async function pickPictures(selectionLimit: number): Promise<PickedPicture[]> {
  const {assets = [], errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit,
    assetRepresentationMode: 'compatible',
    // Swiping the default iOS sheet down can invoke the native callback twice, which aborts the app.
    presentationStyle: 'fullScreen',
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
  }
  return assets.flatMap(asset => (asset.uri ? {uri: asset.uri, name: getDisplayName(asset)} : []));
}

export const gallery: Gallery = {
  async pick(limit) {
    // The picker closes before cloud photos have loaded, and the library stores a single callback.
    // A second call in that interval would have its callback invoked twice.
    if (isPickPending) {
      return [];
    }
    isPickPending = true;
    try {
      return await pickPictures(limit);
    } finally {
      isPickPending = false;
    }
  },
};
