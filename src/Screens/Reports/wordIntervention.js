import { joinLabels } from '../../Controls/Text.js';

/** "Harbour Point · today 08:00", over its sector and crew. */
export const wordIntervention = (id, { records, format, t }) => {
  const intervention = records.get('interventions', id);
  if (!intervention) return { title: t('reports.linkElsewhere') };

  const { siteId, sectorId, agentIds, date } = intervention;
  const start = intervention.plannedStart ?? intervention.startedAt;
  const nameOf = userId => records.get('users', userId)?.displayName;
  return {
    title: joinLabels(
      records.get('sites', siteId)?.name,
      start ? format.dayAndTime(start) : format.day(date),
    ),
    subtitle: joinLabels(
      records.get('sectors', sectorId)?.name,
      agentIds.map(nameOf).join(', '),
    ),
  };
};
