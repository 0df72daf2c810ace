import {type ReactElement, useImperativeHandle, useMemo} from 'react';
import {useObservable} from '../../../../src/hooks/useObservable';
import type {CameraPreviewComponent} from '../../../../src/types/device';
import {createTemporaryJpeg, getCameraImageUrl} from '../cameraImage';
import type {SettingsStore} from '../settingsStore';

export function createPreviewCamera(
  settings: SettingsStore,
): CameraPreviewComponent {
  return function PreviewCamera({ref}): ReactElement {
    const {cameraImage} = useObservable(settings);
    const imageUrl = useMemo(
      () => getCameraImageUrl(cameraImage),
      [cameraImage],
    );
    useImperativeHandle(
      ref,
      () => ({capturePhoto: () => createTemporaryJpeg(imageUrl)}),
      [imageUrl],
    );

    return <img className="camera-preview" src={imageUrl} alt="" />;
  };
}
