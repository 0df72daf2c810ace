import {createCanvasContext, drawImage, JPEG_QUALITY} from '../drawImage';
import {
  type CameraImage,
  SAMPLE_PHOTO_URLS,
  SAMPLE_SIGNS,
  type SampleSign,
} from '../sampleImages';

const SIGN_IMAGE_SIZE_PX = 900;

function drawSign({arabicText, englishText, number}: SampleSign): string {
  const context = createCanvasContext(SIGN_IMAGE_SIZE_PX, SIGN_IMAGE_SIZE_PX);
  const centreX = SIGN_IMAGE_SIZE_PX / 2;

  context.fillStyle = '#D9D3C5';
  context.fillRect(0, 0, SIGN_IMAGE_SIZE_PX, SIGN_IMAGE_SIZE_PX);
  context.fillStyle = '#FFFDF7';
  context.roundRect(170, 200, 560, 500, 28);
  context.fill();

  context.fillStyle = '#064E3B';
  context.textAlign = 'center';
  context.font = '68px IBMPlexSansArabic-SemiBold';
  context.fillText(arabicText ?? '', centreX, 320);
  context.font = '58px IBMPlexSansArabic-SemiBold';
  context.fillText(englishText ?? '', centreX, 440);
  context.font = '170px IBMPlexSansArabic-SemiBold';
  context.fillText(String(number), centreX, englishText ? 630 : 510);
  return context.canvas.toDataURL();
}

export function getCameraImageUrl(image: CameraImage): string {
  if (typeof image === 'object') {
    return image.dataUrl;
  }
  return image === 'object' || image === 'face'
    ? SAMPLE_PHOTO_URLS[image]
    : drawSign(SAMPLE_SIGNS[image]);
}

/** The preview's temporary files are object URLs. */
export async function createTemporaryJpeg(
  imageUrl: string,
  maxEdgePx?: number,
): Promise<string> {
  const canvas = await drawImage(imageUrl, maxEdgePx);
  const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  return URL.createObjectURL(await response.blob());
}
