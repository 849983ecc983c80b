import { Refusal } from '@tidyround/domain/records/refusal';
import express from 'express';
import { promisify } from 'node:util';

// Parsing costs time and heap by the value and not by the byte, so a size limit is not enough.
const MAX_DEPTH = 16;
const MAX_CONTAINER_COUNT = 100_000;
const MAX_VALUE_COUNT = 200_000;
const MAX_FIELDS_PER_OBJECT = 1000;

const [QUOTE, BACKSLASH, COMMA, COLON] = Buffer.from('"\\,:');
const [OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
  Buffer.from('{}[]');

const findClosingQuote = (bytes, openingIndex) => {
  let index = openingIndex + 1;
  while (index < bytes.length && bytes[index] !== QUOTE) {
    index += bytes[index] === BACKSLASH ? 2 : 1;
  }
  return index;
};

/** Counts the punctuation of JSON in UTF-8, and stops at the first limit that it exceeds. */
const exceedsStructureLimits = bytes => {
  // One entry for each open object or array.
  const fieldCounts = [];
  let containerCount = 0;
  let valueCount = 1;

  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index = findClosingQuote(bytes, index);
    } else if (byte === COMMA) {
      if (++valueCount > MAX_VALUE_COUNT) return true;
    } else if (byte === COLON && fieldCounts.length > 0) {
      if (++fieldCounts[fieldCounts.length - 1] > MAX_FIELDS_PER_OBJECT)
        return true;
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      fieldCounts.push(0);
      if (fieldCounts.length > MAX_DEPTH) return true;
      if (++containerCount > MAX_CONTAINER_COUNT) return true;
    } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
      fieldCounts.pop();
    }
  }
  return false;
};

const checkBeforeParsing = (req, res, bytes, charset) => {
  if (charset !== 'utf-8') throw new Refusal('unsupported_media_type');
  if (exceedsStructureLimits(bytes)) throw new Refusal('too_large');
};

/** Returns a function that reads a JSON body of up to `maxBytes`, or gives undefined for none. */
export const createJsonReader = maxBytes => {
  const parseJson = promisify(
    express.json({ limit: maxBytes, verify: checkBeforeParsing }),
  );

  return async (req, res) => {
    await parseJson(req, res);
    return req.body;
  };
};
