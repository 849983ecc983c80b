import { Refusal } from '@tidyround/domain/records/refusal';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { fileRefusal } from './fileRefusal.js';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
// Small, because a slice can unpack to a thousand times its size.
const SLICE_BYTES = 8192;

/** Returns the XML parts. Their size is measured, because the sizes that an archive declares may be false. */
const unpackParts = bytes => {
  const parts = {};
  let size = 0;
  const archive = new Unzip(entry => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
      if (isLast) parts[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    archive.push(
      bytes.subarray(offset, offset + SLICE_BYTES),
      offset + SLICE_BYTES >= bytes.length,
    );
    if (size > MAX_UNPACKED_BYTES) throw fileRefusal('workbook_too_large');
  }
  return parts;
};

/** Returns the workbook without pictures or compression, so that its reader inflates nothing. */
export const repackWorkbook = bytes => {
  try {
    const parts = unpackParts(bytes);
    if (!parts['[Content_Types].xml']) throw fileRefusal('not_a_spreadsheet');
    return zipSync(parts, { level: 0 });
  } catch (error) {
    throw error instanceof Refusal ? error : fileRefusal('not_a_spreadsheet');
  }
};
