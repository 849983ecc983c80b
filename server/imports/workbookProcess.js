import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { parseNumber, restoreLeadingZeros } from './leadingZeros.js';

// Reads a workbook from standard input, and prints `{ sheets }` or `{ problem }`.

const MOST_UNPACKED_BYTES = 40 * 1024 * 1024;
// Small, because a slice can unpack to a thousand times its size.
const SLICE_BYTES = 8192;
const MINUTE_MS = 60_000;

/** The XML parts, or null past the limit. The sizes that an archive declares may be false. */
const unpack = bytes => {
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
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    archive.push(
      bytes.subarray(at, at + SLICE_BYTES),
      at + SLICE_BYTES >= bytes.length,
    );
    if (size > MOST_UNPACKED_BYTES) return null;
  }
  return parts;
};

// A workbook stores 06:30 as a fraction of a day, which may fall a hair short.
const spellDate = value => {
  const rounded =
    new Date(Math.round(value / MINUTE_MS) * MINUTE_MS).toJSON() ?? '';
  const [date, time] = [rounded.slice(0, 10), rounded.slice(11, 16)];
  return date < '1905' ? time : `${date} ${time}`;
};

const spell = value =>
  value instanceof Date ? spellDate(value) : String(value ?? '');

const readSheets = async bytes => {
  const parts = unpack(bytes);
  if (!parts) return { problem: 'workbook_too_large' };
  const archive = zipSync(restoreLeadingZeros(parts), { level: 0 });
  const sheets = await readExcelFile(Buffer.from(archive), { parseNumber });
  return {
    sheets: sheets.map(({ sheet: name, data }) => ({
      name,
      rows: data.flatMap((cells, index) =>
        cells.some(cell => cell !== null)
          ? [[index + 1, cells.map(spell)]]
          : [],
      ),
    })),
  };
};

const answer = await readSheets(await buffer(process.stdin)).catch(() => ({
  problem: 'not_a_spreadsheet',
}));
process.stdout.write(JSON.stringify(answer));
