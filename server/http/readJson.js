import { Refusal } from '@tidyround/domain/records/refusal';
import express from 'express';

const DEEPEST_NESTING = 16;

const nestsDeeperThan = (levels, value) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(inner => nestsDeeperThan(levels - 1, inner)));

const refuseDeepNesting = (req, res, next) => {
  if (nestsDeeperThan(DEEPEST_NESTING, req.body))
    throw new Refusal('too_large');
  next();
};

export const readJson = limit => [express.json({ limit }), refuseDeepNesting];
