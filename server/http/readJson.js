import { Refusal } from '@tidyround/domain/records/refusal';
import express from 'express';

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

const checkBodyShape = (req, res, next) => {
  if (countContainers(req.body) > MAX_CONTAINER_COUNT) {
    throw new Refusal('too_large');
  }
  next();
};

export const readJson = limit => [express.json({ limit }), checkBodyShape];
