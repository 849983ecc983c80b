import { findPhotoFile } from '../photos/findPhotoFile.js';
import { splitIntoChunks } from '../limits/chunks.js';
import { makeRoom } from './pdf.js';
import { columnOf, drawPanel, drawSection } from './pdfBlocks.js';
import { GAP } from './pdfStyle.js';
import { writeText } from './pdfText.js';

const CAPTION_HEIGHT = 26;

/** Returns `{ bytes, isUploaded, isPortrait }` per photo record. A pending or lost file has no `bytes`. */
export const loadPictures = (photoStore, photos, size = 'full') =>
  Promise.all(
    photos.map(async photo => {
      const key = photo?.objectKey;
      return {
        bytes: key && (await findPhotoFile(photoStore, key, size)),
        isUploaded: Boolean(key),
        isPortrait: photo?.height > photo?.width,
      };
    }),
  );

const drawPicture = (pdf, { bytes, isUploaded, caption }, frame) => {
  const { x, y, width, height } = frame;
  const small = { variant: 'small', x, width, lines: 2 };
  drawPanel(pdf, frame);
  if (bytes) {
    // Never cropped: a photo is evidence.
    const fit = { fit: [width, height], align: 'center', valign: 'center' };
    pdf.doc.save().roundedRect(x, y, width, height, 6).clip();
    pdf.doc.image(bytes, x, y, fit).restore();
  } else {
    const middle = { ...small, y: y + height / 2 - 5, align: 'center' };
    const note = isUploaded
      ? pdf.t('photos.states.missing')
      : pdf.t('photos.states.waiting');
    writeText(pdf, note, middle);
  }
  if (caption) writeText(pdf, caption, { ...small, y: y + height + 4 });
};

// A full-width portrait frame would not fit under the text on an A4 page.
const getFrameHeight = (row, perRow) => {
  const isPortraitRow = perRow > 1 && row.every(({ isPortrait }) => isPortrait);
  return columnOf(0, perRow).width * (isPortraitRow ? 4 / 3 : 3 / 4);
};

const getCaptionHeight = pictures =>
  pictures.some(({ caption }) => caption) ? CAPTION_HEIGHT : 0;

/** Draws `pictures` from `loadPictures`, each with an optional `caption`. */
export const drawPictureRows = (pdf, pictures, perRow) => {
  const captionHeight = getCaptionHeight(pictures);
  for (const row of splitIntoChunks(pictures, perRow)) {
    const height = getFrameHeight(row, perRow);
    const y = makeRoom(pdf, height + captionHeight);
    row.forEach((picture, index) =>
      drawPicture(pdf, picture, { ...columnOf(index, perRow), y, height }),
    );
    pdf.doc.y = y + height + captionHeight + GAP;
  }
};

/** The same under a "Photos" heading, unless `pictures` is empty. */
export const drawPhotos = (pdf, pictures, { perRow = 2 } = {}) => {
  if (pictures.length === 0) return;
  const firstRowHeight =
    getFrameHeight(pictures.slice(0, perRow), perRow) +
    getCaptionHeight(pictures);
  drawSection(pdf, pdf.t('fieldNames.photoIds'), firstRowHeight);
  drawPictureRows(pdf, pictures, perRow);
};
