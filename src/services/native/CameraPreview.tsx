import {useImperativeHandle, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../../types/device';

export function CameraPreview({
  ref,
  isActive,
  onError,
}: CameraPreviewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: 'off', enableShutterSound: false},
        {},
      );
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // The default SurfaceView on Android ignores clipping and transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
    />
  );
}
