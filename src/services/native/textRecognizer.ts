import TextRecognition from '@react-native-ml-kit/text-recognition';
import type {TextRecognizer} from '../../types/device';
import {photoFiles} from './photoFiles';
import {photoResizer} from './photoResizer';

const MAX_EDGE_PX = 1920;

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    // An upright copy makes a frame's height the text's height whatever the EXIF
    // orientation. The resizer also rejects a missing file, on which ML Kit
    // crashes the iOS app.
    const uprightUri = await photoResizer.resizePhoto(imageUri, MAX_EDGE_PX);
    try {
      const {blocks} = await TextRecognition.recognize(uprightUri);
      return blocks
        .flatMap(block => block.lines)
        .map(line => ({text: line.text, heightPx: line.frame?.height ?? 0}));
    } finally {
      await photoFiles.deleteTemporaryFile(uprightUri);
    }
  },
};
