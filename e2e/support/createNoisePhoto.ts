import {randomLcg} from 'd3-random';
import sharp from 'sharp';

const WIDTH_PX = 1280;
const HEIGHT_PX = 960;
const CHANNEL_COUNT = 3;
const FEATURE_SIZES_PX = [160, 40, 10, 4, 1];
/** Gives a thumbnail just under the server's size limit, which is the costliest case. */
const LAYER_CONTRAST = 0.3;

/** Returns a JPEG with detail at every scale, as a photograph of a rough surface has. */
export async function createNoisePhoto(seed: number): Promise<Buffer> {
  const random = randomLcg(seed);
  const pixels = new Uint8ClampedArray(
    WIDTH_PX * HEIGHT_PX * CHANNEL_COUNT,
  ).fill(128);

  for (const featureSizePx of FEATURE_SIZES_PX) {
    const width = WIDTH_PX / featureSizePx;
    const height = HEIGHT_PX / featureSizePx;
    const noise = Buffer.alloc(width * height * CHANNEL_COUNT);
    for (let index = 0; index < noise.length; index++) {
      noise[index] = random() * 256;
    }
    const layer = await sharp(noise, {
      raw: {width, height, channels: CHANNEL_COUNT},
    })
      .resize(WIDTH_PX, HEIGHT_PX)
      .raw()
      .toBuffer();
    for (let index = 0; index < layer.length; index++) {
      pixels[index] += (layer[index] - 128) * LAYER_CONTRAST;
    }
  }
  return sharp(Buffer.from(pixels.buffer), {
    raw: {width: WIDTH_PX, height: HEIGHT_PX, channels: CHANNEL_COUNT},
  })
    .jpeg({quality: 80})
    .toBuffer();
}
