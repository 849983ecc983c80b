import { parsePeriod } from '@tidyround/domain/time/period';
import { readFigureRecords } from './readFigureRecords.js';

export default async (context, { caller, query }) => {
  const scope = { ...query, ...parsePeriod(query) };
  return { json: await readFigureRecords(context, caller, scope) };
};
