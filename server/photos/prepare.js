import {
  PHOTO_LONG_SIDE,
  PHOTO_QUALITY,
} from '@tidyround/domain/photos/attachments';
import { Refusal } from '@tidyround/domain/records/refusal';
import sharp from 'sharp';

const MOST_PIXELS = 64_000_000;
const THUMB_SIDE = 400;

// sharp also reads SVG and other formats that no camera makes.
const FORMATS = ['jpeg', 'png', 'webp'];

const notAPicture = () => {
  throw new Refusal('invalid', { fields: { file: 'not_a_picture' } });
};

const asJpeg = (bytes, side) =>
  sharp(bytes, { failOn: 'error' })
    .rotate()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_QUALITY })
    .toBuffer({ resolveWithObject: true });

/** Decodes an upload in full, and gives it upright, small and without metadata. */
export const preparePhoto = async bytes => {
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(notAPicture);
  if (!FORMATS.includes(format)) notAPicture();
  if (width * height > MOST_PIXELS) {
    throw new Refusal('too_large', { fields: { file: 'too_many_pixels' } });
  }

  const full = await asJpeg(bytes, PHOTO_LONG_SIDE).catch(notAPicture);
  const thumb = await asJpeg(full.data, THUMB_SIDE);
  return {
    full: full.data,
    thumb: thumb.data,
    width: full.info.width,
    height: full.info.height,
  };
};
