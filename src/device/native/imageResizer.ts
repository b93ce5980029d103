import Resizer from '@bam.tech/react-native-image-resizer';
import type {ImageResizer} from '../imageResizer';

/** The EXIF orientation is applied whatever this says. */
const NO_EXTRA_ROTATION = 0;
const INTO_CACHE = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async toJpeg(source, {longEdge, quality}) {
    const {uri, width, height} = await Resizer.createResizedImage(
      source,
      longEdge,
      longEdge,
      'JPEG',
      quality,
      NO_EXTRA_ROTATION,
      INTO_CACHE,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, width, height};
  },
};
