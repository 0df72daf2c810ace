import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../../src/services/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  launchCamera.mockResolvedValue({assets: [{uri: 'file:///camera.jpg'}]});
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///library.jpg'}],
  });
});

it.each(['camera', 'library'])('returns the URI from the %s', async source => {
  expect(await photoPicker.pickPhoto(source)).toBe(`file:///${source}.jpg`);
});

it('does not save a capture to the photo library', async () => {
  await photoPicker.pickPhoto('camera');

  expect(launchCamera.mock.lastCall[0].saveToPhotos).toBe(false);
});

it('limits the library selection to one photo', async () => {
  await photoPicker.pickPhoto('library');

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
  });
});

it('returns null when the user cancels', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhoto('camera')).toBeNull();
});

it('rejects with the error code of the response', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(
    'errorCode=camera_unavailable',
  );
});

it('rejects a response with no asset', async () => {
  launchImageLibrary.mockResolvedValue({assets: []});

  await expect(photoPicker.pickPhoto('library')).rejects.toThrow('no photo');
});
