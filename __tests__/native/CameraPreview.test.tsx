import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {CameraPreview} from '../../src/services/native/CameraPreview';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  usePhotoOutput: jest.fn(),
}));

function renderPreview() {
  const photoOutput = {
    capturePhotoToFile: jest.fn(async () => ({filePath: '/cache/sign.jpg'})),
  };
  usePhotoOutput.mockReturnValue(photoOutput);
  const props = {ref: createRef(), onError: jest.fn()};
  const {rerender} = render(<CameraPreview {...props} isActive />);
  const deactivatePreview = () =>
    rerender(<CameraPreview {...props} isActive={false} />);
  return {...props, photoOutput, deactivatePreview};
}

it('attaches the photo output to the back camera', () => {
  const {photoOutput} = renderPreview();

  expect(Camera.mock.lastCall[0]).toMatchObject({
    device: 'back',
    outputs: [photoOutput],
    isActive: true,
  });
});

it('converts the captured path to a file URI', async () => {
  const {ref} = renderPreview();

  expect(await ref.current.capturePhoto()).toBe('file:///cache/sign.jpg');
});

it('captures with no flash and no shutter sound', async () => {
  const {ref, photoOutput} = renderPreview();

  await ref.current.capturePhoto();

  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    {flashMode: 'off', enableShutterSound: false},
    {},
  );
});

it('passes the same resolution object on every render', () => {
  const {deactivatePreview} = renderPreview();
  const [{targetResolution}] = usePhotoOutput.mock.lastCall;

  deactivatePreview();

  expect(usePhotoOutput.mock.lastCall[0].targetResolution).toBe(
    targetResolution,
  );
});

it('stops the camera when it becomes inactive', () => {
  const {deactivatePreview} = renderPreview();

  deactivatePreview();

  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});

it('reports a session error', () => {
  const {onError} = renderPreview();
  const error = new Error('camera is in use');

  Camera.mock.lastCall[0].onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
