import {
  PHOTO_LONG_SIDE,
  PHOTO_QUALITY,
} from '@tidyround/domain/photos/encoding';
import { Refusal } from '@tidyround/domain/records/refusal';
import sharp from 'sharp';
import { createFairQueue } from '../limits/fairQueue.js';
import { runNativeWork } from '../workers/nativeWork.js';

const MAX_PIXEL_COUNT = 64_000_000;
const MAX_DECODED_BYTES = 4 * MAX_PIXEL_COUNT;
const LARGE_DECODED_BYTES = 50_000_000;
const THUMB_SIDE = 400;

// sharp also reads SVG and other formats that no camera makes.
const FORMATS = ['jpeg', 'png', 'webp'];

// No upload is decoded twice, so a cache would only hold on to its memory.
sharp.cache(false);

// An interlaced picture is decoded whole in memory, so large ones go one at a time.
const enqueueLargeDecoding = createFairQueue({
  concurrency: 1,
  concurrencyPerKey: 1,
  maxQueuedPerKey: 20,
});

const refuseAsNotAPicture = () => {
  throw new Refusal('invalid', { fields: { file: 'not_a_picture' } });
};

/** Returns the size of the decoded picture, from its header alone. */
const measureDecodedBytes = async bytes => {
  const { format, width, height, channels, depth } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuseAsNotAPicture);
  if (!FORMATS.includes(format)) refuseAsNotAPicture();

  const pixelCount = width * height;
  const decodedBytes = pixelCount * channels * (depth === 'ushort' ? 2 : 1);
  if (pixelCount > MAX_PIXEL_COUNT || decodedBytes > MAX_DECODED_BYTES) {
    throw new Refusal('too_large', { fields: { file: 'too_many_pixels' } });
  }
  return decodedBytes;
};

const convertToJpeg = (bytes, side) =>
  sharp(bytes, { failOn: 'error' })
    .rotate()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_QUALITY })
    .toBuffer({ resolveWithObject: true });

const convertPhoto = async bytes => {
  const full = await convertToJpeg(bytes, PHOTO_LONG_SIDE).catch(
    refuseAsNotAPicture,
  );
  const thumb = await convertToJpeg(full.data, THUMB_SIDE);
  return {
    full: full.data,
    thumb: thumb.data,
    width: full.info.width,
    height: full.info.height,
  };
};

/** Decodes an upload in full, through its organisation's queue, and gives it upright, small and without metadata. */
export const preparePhoto = async (bytes, { orgId, signal }) => {
  const enqueueWork = work => runNativeWork(`photos ${orgId}`, work, signal);
  const enqueueConversion = () => enqueueWork(() => convertPhoto(bytes));
  const decodedBytes = await enqueueWork(() => measureDecodedBytes(bytes));
  return decodedBytes > LARGE_DECODED_BYTES
    ? enqueueLargeDecoding(orgId, enqueueConversion, signal)
    : enqueueConversion();
};
