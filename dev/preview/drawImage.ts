export const JPEG_QUALITY = 0.85;

export function createCanvasContext(
  width: number,
  height: number,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`No 2d context: width=${width}, height=${height}`);
  }
  return context;
}

/** Draws an image upright, scaled down until its longer edge fits `maxEdgePx`. */
export async function drawImage(
  imageUrl: string,
  maxEdgePx = Infinity,
): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const context = createCanvasContext(width, height);
  // JPEG has no transparency, and would otherwise turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  return context.canvas;
}
