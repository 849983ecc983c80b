import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  PHOTO_LONG_SIDE,
  PHOTO_QUALITY,
} from '@tidyround/domain/photos/encoding';
import { reportError } from './crashReports.js';

const TIMEOUT_MS = 20_000;

// It applies the photo's own orientation, and its metadata holds the position.
const ROTATION = 0;
const KEEPS_METADATA = false;

/**
 * The address of a temporary, upright JPEG of the size that we send. On iOS the
 * resizer can fail without a word. The photo is then kept as it is, for the
 * server to clean, rather than lost.
 */
export const shrink = uri =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reportError(new Error('The image resizer did not answer'));
      resolve(uri);
    }, TIMEOUT_MS);

    ImageResizer.createResizedImage(
      uri,
      PHOTO_LONG_SIDE,
      PHOTO_LONG_SIDE,
      'JPEG',
      PHOTO_QUALITY,
      ROTATION,
      null,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    )
      .then(resized => resolve(resized.uri), reject)
      .finally(() => clearTimeout(timer));
  });
