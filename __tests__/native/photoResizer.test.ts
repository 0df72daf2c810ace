import {resetRuntime} from './support/resetRuntime';

function loadResizer() {
  resetRuntime('ios');
  const createResizedImage = jest.fn(async () => ({
    path: '/cache/out.jpg',
    uri: 'file:///cache/out.jpg',
  }));
  require('react-native').NativeModules.ImageResizer = {createResizedImage};
  return {
    createResizedImage,
    ...require('../../src/services/native/photoResizer'),
  };
}

it('requests a JPEG that is only scaled down and has no metadata', async () => {
  const {photoResizer, createResizedImage} = loadResizer();

  await photoResizer.resizePhoto('file:///cache/in.heic', 1280);

  const [
    uri,
    width,
    height,
    format,
    ,
    mode,
    onlyScaleDown,
    rotation,
    ,
    keepMeta,
  ] = createResizedImage.mock.lastCall;
  expect({
    uri,
    width,
    height,
    format,
    mode,
    onlyScaleDown,
    rotation,
    keepMeta,
  }).toEqual({
    uri: 'file:///cache/in.heic',
    width: 1280,
    height: 1280,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
    rotation: 0,
    keepMeta: false,
  });
});

it('returns a file URI, not a path', async () => {
  const {photoResizer} = loadResizer();

  expect(await photoResizer.resizePhoto('file:///cache/in.heic', 1280)).toBe(
    'file:///cache/out.jpg',
  );
});
