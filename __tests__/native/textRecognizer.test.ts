import ImageResizer from '@bam.tech/react-native-image-resizer';
import {unlink} from '@dr.pogodin/react-native-fs';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import {textRecognizer} from '../../src/services/native/textRecognizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({unlink: jest.fn()}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

const CAPTURE_URI = 'file:///cache/capture.jpg';
const UPRIGHT_URI = 'file:///cache/upright.jpg';

beforeEach(() => {
  jest.resetAllMocks();
  ImageResizer.createResizedImage.mockResolvedValue({uri: UPRIGHT_URI});
  TextRecognition.recognize.mockResolvedValue({text: '', blocks: []});
});

it('returns the lines of every block with their heights', async () => {
  TextRecognition.recognize.mockResolvedValue({
    blocks: [
      {lines: [{text: '79', frame: {width: 300, height: 200}}]},
      {lines: [{text: 'King Fahd Gate', frame: {width: 700, height: 60}}]},
    ],
  });

  expect(await textRecognizer.recognizeLines(CAPTURE_URI)).toEqual([
    {text: '79', heightPx: 200},
    {text: 'King Fahd Gate', heightPx: 60},
  ]);
});

it('gives a line with no frame a height of 0', async () => {
  TextRecognition.recognize.mockResolvedValue({
    blocks: [{lines: [{text: '79'}]}],
  });

  expect(await textRecognizer.recognizeLines(CAPTURE_URI)).toEqual([
    {text: '79', heightPx: 0},
  ]);
});

it('returns no lines for an image with no text', async () => {
  expect(await textRecognizer.recognizeLines(CAPTURE_URI)).toEqual([]);
});

it('recognises an upright copy of the image', async () => {
  await textRecognizer.recognizeLines(CAPTURE_URI);

  expect(TextRecognition.recognize).toHaveBeenCalledWith(UPRIGHT_URI);
});

it('deletes only its copy, also when recognition fails', async () => {
  TextRecognition.recognize.mockRejectedValue(new Error('recognition failed'));

  await expect(textRecognizer.recognizeLines(CAPTURE_URI)).rejects.toThrow(
    'recognition failed',
  );
  expect(unlink.mock.calls).toEqual([['/cache/upright.jpg']]);
});

it('rejects an unreadable image before ML Kit reads it', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('no such file'));

  await expect(textRecognizer.recognizeLines(CAPTURE_URI)).rejects.toThrow(
    'no such file',
  );
  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});
