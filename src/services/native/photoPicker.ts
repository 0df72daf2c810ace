import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../../types/photos';

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const response = await (source === 'camera'
      ? launchCamera({
          mediaType: 'photo',
          presentationStyle: 'fullScreen',
          saveToPhotos: false,
        })
      : launchImageLibrary({mediaType: 'photo', selectionLimit: 1}));
    if (response.didCancel) {
      return null;
    }
    // The library reports a failure in the response and never rejects.
    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `image picker returned no photo: source=${source}, errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
      );
    }
    return uri;
  },
};
