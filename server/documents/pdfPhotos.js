import { thumbKeyOf } from '../photos/folderStore.js';
import { makeRoom } from './pdf.js';
import { columnOf, drawPanel, drawSection, inRowsOf } from './pdfBlocks.js';
import { GAP } from './pdfStyle.js';
import { writeText } from './pdfText.js';

const CAPTION_HEIGHT = 26;

/** Reads the files of photo records, as `{ bytes }`. One that is not uploaded yet has none. */
export const loadPictures = (photoStore, photos, size = 'full') =>
  Promise.all(
    photos.map(async photo => {
      const key = photo?.objectKey;
      const stored = key && (size === 'thumb' ? thumbKeyOf(key) : key);
      return { bytes: stored && (await photoStore.get(stored)) };
    }),
  );

const drawPicture = (pdf, { bytes, caption }, frame) => {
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
    writeText(pdf, pdf.t('photos.states.waiting'), middle);
  }
  if (caption) writeText(pdf, caption, { ...small, y: y + height + 4 });
};

/** A "Photos" section of `{ bytes, caption }` pictures, or nothing when there are none. */
export const drawPhotos = (pdf, pictures, { perRow = 2 } = {}) => {
  if (pictures.length === 0) return;
  const height = columnOf(0, perRow).width * 0.75;
  const hasCaptions = pictures.some(({ caption }) => caption);
  const rowHeight = height + (hasCaptions ? CAPTION_HEIGHT : 0);

  drawSection(pdf, pdf.t('fieldNames.photoIds'), rowHeight);
  for (const row of inRowsOf(perRow, pictures)) {
    const y = makeRoom(pdf, rowHeight);
    row.forEach((picture, index) =>
      drawPicture(pdf, picture, { ...columnOf(index, perRow), y, height }),
    );
    pdf.doc.y = y + rowHeight + GAP;
  }
};
