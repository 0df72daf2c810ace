import {MAX_PHOTO_PIXELS} from '@gate-finder/common/api';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {ApiError} from '../http/ApiError';
import type {EncodedPhoto} from './photoStore';

interface JpegSettings {
  maxSidePx: number;
  quality: number;
}

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_SIZE_SETTINGS: JpegSettings = {maxSidePx: 1280, quality: 80};

/** Keeps a feed page of 20 items, with its JSON, under 400 KB. */
const MAX_THUMBNAIL_BYTES = 17_600;
/** Tried in order until the thumbnail fits. The last fits even for noise. */
const THUMBNAIL_SETTINGS: JpegSettings[] = [
  {maxSidePx: 480, quality: 60},
  {maxSidePx: 360, quality: 50},
  {maxSidePx: 280, quality: 40},
  {maxSidePx: 180, quality: 30},
];

// Each upload is decoded once, so libvips's cache would only hold memory.
sharp.cache(false);

// Bounds memory, and leaves two of libuv's four threads free for file reads.
const limitConcurrency = pLimit(2);

/** Keeps uploads from every other parser in libvips, in the whole process. */
export function blockUnusedImageDecoders(): void {
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({
    operation: [
      'VipsForeignLoadJpeg',
      'VipsForeignLoadPng',
      'VipsForeignLoadWebp',
    ],
  });
}

/** The output has no metadata, so the EXIF orientation is applied first. */
function encodeJpeg(
  input: string | Buffer,
  {maxSidePx, quality}: JpegSettings,
): Promise<Buffer> {
  return sharp(input)
    .autoOrient()
    .resize(maxSidePx, maxSidePx, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality})
    .toBuffer();
}

async function encodeThumbnail(fullSizeJpeg: Buffer): Promise<Buffer> {
  let thumbnail = fullSizeJpeg;
  for (const settings of THUMBNAIL_SETTINGS) {
    thumbnail = await encodeJpeg(fullSizeJpeg, settings);
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) {
      break;
    }
  }
  return thumbnail;
}

function rejectInvalidPhoto(): never {
  throw new ApiError(
    'photoInvalid',
    'photo: Not a complete JPEG, PNG or WebP image',
  );
}

/** `input` is a file path or the file's content. */
export function encodePhoto(input: string | Buffer): Promise<EncodedPhoto> {
  return limitConcurrency(async () => {
    // Reads the header only.
    const {format, width, height} = await sharp(input, {
      limitInputPixels: false,
    })
      .metadata()
      .catch(rejectInvalidPhoto);
    if (!ACCEPTED_FORMATS.includes(format)) {
      rejectInvalidPhoto();
    }
    if (width * height > MAX_PHOTO_PIXELS) {
      throw new ApiError(
        'photoTooLarge',
        `photo: ${width}x${height} exceeds ${MAX_PHOTO_PIXELS} pixels`,
      );
    }
    const full = await encodeJpeg(input, FULL_SIZE_SETTINGS).catch(
      rejectInvalidPhoto,
    );
    return {full, thumbnail: await encodeThumbnail(full)};
  });
}
