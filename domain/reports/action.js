import { responsibleLeadIds } from '../people/roles.js';

export const UNHANDLED = { handledAt: null, handledBy: null };

export const awaitsAction = ({ needsAction, handledAt }) =>
  needsAction && !handledAt;

/** The site of a report's intervention, or else the one that it names. */
export const getReportSiteId = (records, { interventionId, siteId }) =>
  records.get('interventions', interventionId)?.siteId ?? siteId;

export const buildActionNotice = (records, report) => {
  const siteId = getReportSiteId(records, report);
  return {
    to: responsibleLeadIds(records, report.authorId),
    code: siteId
      ? 'intervention.actionNeededAtSite'
      : 'intervention.actionNeeded',
    params: { siteId, userId: report.authorId },
    target: ['reports', report.id],
    holds: current => awaitsAction(current.get('reports', report.id)),
  };
};
