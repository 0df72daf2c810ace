import {useImperativeHandle} from 'react';
import type {CameraPreviewProps} from '../../src/types/device';
import {createFakePhotoFiles} from './createFakePhotoFiles';
import {createPropsRecorder} from './propsRecorder';

export interface FakeCameraPreview {
  (props: CameraPreviewProps): null;
  /** True while the component is mounted with `isActive`. */
  isActive(): boolean;
  /** Calls `onError` of the mounted component. */
  emitError(error: Error): void;
}

/** Returns a component that renders nothing, with its controls as properties. */
export function createFakeCameraPreview(
  photoFiles = createFakePhotoFiles(),
): FakeCameraPreview {
  const {useRecordedProps, isMounted, getProps} =
    createPropsRecorder<CameraPreviewProps>('CameraPreview');

  async function capturePhoto(): Promise<string> {
    return photoFiles.createTemporaryFile('captured');
  }

  function CameraPreview(props: CameraPreviewProps): null {
    useRecordedProps(props);
    useImperativeHandle(props.ref, () => ({capturePhoto}), []);
    return null;
  }

  return Object.assign(CameraPreview, {
    isActive: () => isMounted() && getProps().isActive,
    emitError: (error: Error) => getProps().onError(error),
  });
}
