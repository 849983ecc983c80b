import { parsePeriod } from '@tidyround/domain/time/period';
import { readInsights } from './readInsights.js';

export default async (context, { caller, query }) => {
  const scope = { ...query, ...parsePeriod(query) };
  return { json: await readInsights(context, caller, scope) };
};
