import { Refusal } from '@tidyround/domain/records/refusal';
import express from 'express';
import { promisify } from 'node:util';

const MAX_DEPTH = 16;

// `{}` takes 2 bytes in a body and about 60 in the heap, so a size limit is not enough.
const MAX_CONTAINER_COUNT = 100_000;

const isContainer = value => typeof value === 'object' && value !== null;

/** Counts the objects and arrays in `value`, and refuses nesting past MAX_DEPTH. */
const countContainers = (value, depth = 1) => {
  if (!isContainer(value)) return 0;
  if (depth > MAX_DEPTH) throw new Refusal('too_large');
  return Object.values(value).reduce(
    (count, child) => count + countContainers(child, depth + 1),
    1,
  );
};

/** Returns a function that reads a JSON body of up to `limit`, or gives undefined for none. */
export const createJsonReader = limit => {
  const parseJson = promisify(express.json({ limit }));

  return async (req, res) => {
    await parseJson(req, res);
    if (countContainers(req.body) > MAX_CONTAINER_COUNT) {
      throw new Refusal('too_large');
    }
    return req.body;
  };
};
