import {useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {PhotoSource} from '../types/photos';

export type PickPhotoError = 'cameraDenied' | 'pickFailed';

interface PhotoPickerState {
  error: PickPhotoError | null;
  /** Resolves to a temporary file's URI, or null after a cancellation or an error. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
}

export function usePickPhoto(): PhotoPickerState {
  const {permissions, photoPicker} = useServices();
  const [error, setError] = useState<PickPhotoError | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<string | null> {
    setError(null);
    try {
      if (
        source === 'camera' &&
        (await permissions.requestPermission('camera')) !== 'granted'
      ) {
        setError('cameraDenied');
        return null;
      }
      return await photoPicker.pickPhoto(source);
    } catch {
      setError('pickFailed');
      return null;
    }
  }

  return {error, pickPhoto};
}
