import { z } from 'zod';
import { date } from '../records/fields.js';
import { MAX_COLUMN_COUNT, MOST_ROWS } from './kinds.js';

/** The text encodings that a manager can choose, with their display names. */
export const ENCODING_NAMES = {
  'utf-8': 'UTF-8',
  'utf-16le': 'UTF-16 LE',
  'utf-16be': 'UTF-16 BE',
  'windows-1252': 'Windows-1252 (é, ñ, ã)',
  macintosh: 'Mac OS Roman (é, ñ, ã)',
  cp850: 'MS-DOS 850 (é, ñ, ã)',
  'windows-1250': 'Windows-1250 (ł, č, ő)',
  'windows-1251': 'Windows-1251 (ж, я)',
  'windows-1256': 'Windows-1256 (ع)',
};

const lines = z.array(z.int().min(1)).max(MOST_ROWS);
const columnIndex = z.int().min(0).lt(MAX_COLUMN_COUNT);

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** The multipart field `options`: a manager's corrections to the guess, as JSON. */
export const importOptions = z
  .string()
  .transform(parseJson)
  .pipe(
    z
      .strictObject({
        sheet: z.string().max(200),
        encoding: z
          .string()
          .toLowerCase()
          .pipe(z.enum(Object.keys(ENCODING_NAMES))),
        mapping: z.record(z.string(), z.array(columnIndex).max(20)),
        skipLines: lines,
        includeLines: lines,
        applyFrom: date,
      })
      .partial(),
  );
