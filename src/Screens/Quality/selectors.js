import { bandOf } from '@tidyround/domain/quality/score';
import { latestFirst } from '@tidyround/domain/quality/trend';

/** The value of the `band` filter that lists the voided checks, which every other leaves out. */
export const VOIDED = 'voided';

const isInBand = ({ voided, score }, band) =>
  voided ? band === VOIDED : !band || bandOf(score) === band;

/** The checks that pass the filters, latest first. */
export const selectChecks = (records, { siteId, agentId, from, band }) =>
  latestFirst(
    records
      .all('quality-checks')
      .filter(
        check =>
          (!siteId || check.siteId === siteId) &&
          (!agentId || check.agentId === agentId) &&
          (!from || check.date >= from) &&
          isInBand(check, band),
      ),
  );

export const selectCheckNames = (records, check) => ({
  site: records.get('sites', check.siteId)?.name,
  sector: records.get('sectors', check.sectorId)?.name,
  agent: records.get('users', check.agentId)?.displayName,
  inspector: records.get('users', check.inspectorId)?.displayName,
});

export const selectCheckSearchTexts = (records, check) => [
  ...Object.values(selectCheckNames(records, check)),
  check.comment,
];

export const selectCheckRow = (records, id) => {
  const check = records.get('quality-checks', id);
  return check && { check, ...selectCheckNames(records, check) };
};
