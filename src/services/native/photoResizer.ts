import ImageResizer from '@bam.tech/react-native-image-resizer';
import type {PhotoResizer} from '../../types/photos';

const JPEG_QUALITY = 80;
/** Applied after the EXIF orientation, which the library always applies. */
const ROTATION_DEGREES = 0;
/** null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const photoResizer: PhotoResizer = {
  async resizePhoto(imageUri, maxEdgePx) {
    const {uri} = await ImageResizer.createResizedImage(
      imageUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return uri;
  },
};
