import sharp from 'sharp';
import { picture } from './pictures.js';

const SAMPLE_BUILDERS = {
  // EXIF orientation 6 is a 90° clockwise rotation.
  'rotated.jpg': () =>
    picture(2000, 1500)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  'small.png': () => picture(300, 200).png().toBuffer(),
  'corrupt.jpg': () => Buffer.from('not an image'),
  'équipe.csv': () => Buffer.from('name\nAwa\n'),
};

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png', csv: 'text/csv' };

/** Builds a `{ name, mimeType, buffer }` file for each key of SAMPLE_BUILDERS in `names`. */
export const buildSampleFiles = names =>
  Promise.all(
    names.map(async name => ({
      name,
      mimeType: MIME_TYPES[name.split('.').at(-1)],
      buffer: await SAMPLE_BUILDERS[name](),
    })),
  );

/** `image` is a file path or a Buffer. */
export const readImageMetadata = async image => {
  const { format, width, height, exif } = await sharp(image).metadata();
  return { format, width, height, hasExif: Boolean(exif) };
};
