import {type ReactElement, useState} from 'react';
import {drawImage, JPEG_QUALITY} from '../drawImage';
import type {CameraImage} from '../sampleImages';
import {SelectField, type SelectOptions} from './SelectField';
import type {PhoneProps} from './usePhone';

/** Keeps the image well inside localStorage's quota. */
const MAX_IMAGE_EDGE_PX = 1600;

const IMAGE_OPTIONS: SelectOptions<CameraImage> = [
  ['makkah79', 'Sign: Makkah 79, King Fahd'],
  ['makkah25', 'Sign: Makkah 25, Marwah'],
  ['madinah38', 'Sign: Madinah 38, Bilal'],
  ['bare21', 'Sign: 21, in both mosques'],
  ['unmapped50', 'Sign: 50, not on the map'],
  ['toilets', 'Sign: toilets'],
  ['object', 'Photo: sandals'],
  ['face', 'Photo: a face'],
];

export function CameraControls({
  settings,
  getControls,
}: PhoneProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function loadImageFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) {
      return;
    }
    const fileUrl = URL.createObjectURL(file);
    try {
      const canvas = await drawImage(fileUrl, MAX_IMAGE_EDGE_PX);
      getControls()?.setCameraImage({
        dataUrl: canvas.toDataURL('image/jpeg', JPEG_QUALITY),
      });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`Could not load ${file.name}. ${error}`);
    } finally {
      URL.revokeObjectURL(fileUrl);
      // Lets the same file raise a change event again.
      input.value = '';
    }
  }

  return (
    <fieldset>
      <legend>Camera and photo library</legend>
      <SelectField
        label="Image"
        options={IMAGE_OPTIONS}
        value={settings.cameraImage}
        onChange={image => getControls()?.setCameraImage(image)}
      />
      <label>
        Your own file
        <input
          type="file"
          accept="image/*"
          onChange={event => loadImageFile(event.target)}
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </fieldset>
  );
}
