import { getVisitIntervention } from '@tidyround/domain/interventions/visitInterventions';
import { findVisit } from '@tidyround/domain/planning/visits';

/** The intervention `id`, or the one that starting the visit with that id would create. */
export const selectWorkToScan = (records, id, timeZone) => {
  const stored = records.get('interventions', id);
  if (stored?.adHoc) return stored;
  const [seriesId, date] = id.split('_');
  const visit = date && findVisit(records, seriesId, date);
  return visit ? getVisitIntervention(visit, { records, timeZone }) : stored;
};
