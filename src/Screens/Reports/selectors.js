import { isUnstartedVisit } from '@tidyround/domain/interventions/interventions';
import { canCancel } from '@tidyround/domain/interventions/steps';
import { getVisitIntervention } from '@tidyround/domain/interventions/visitInterventions';
import { findVisit } from '@tidyround/domain/planning/visits';
import {
  awaitsAction,
  getReportSiteId,
} from '@tidyround/domain/reports/action';
import { newestFirst, sortBy } from '@tidyround/domain/text/sorting';
import { joinLabels } from '../../Controls/Text.js';
import { selectUserNames } from '../../Redux/selectUserNames.js';

// A manager's device holds thousands. Any other offers "Add report" on its own screen.
const MAX_INTERVENTION_OPTIONS = 100;

const selectReportNames = (records, report) => ({
  authorName: records.get('users', report.authorId)?.displayName,
  siteName: records.get('sites', getReportSiteId(records, report))?.name,
});

export const selectReports = (records, { siteId, authorId, needsAction }) =>
  newestFirst(
    records
      .all('reports')
      .filter(
        report =>
          (!siteId || getReportSiteId(records, report) === siteId) &&
          (!needsAction || awaitsAction(report)) &&
          (!authorId || report.authorId === authorId),
      ),
  );

export const selectActionReportCount = records =>
  records.all('reports').filter(awaitsAction).length;

/** Includes the reports that named the visit before it was started. */
export const selectInterventionReportIds = (records, interventionId) =>
  newestFirst([
    ...records.where('reports', { interventionId }),
    ...records
      .where('reports', { interventionId: null })
      .filter(({ visit }) => visit?.id === interventionId),
  ]).map(({ id }) => id);

/** The stored or unstarted intervention of `namedVisit`, `{ assignmentId, date }`, if any. */
export const selectVisitWork = (records, namedVisit, timeZone) => {
  const visit =
    namedVisit && findVisit(records, namedVisit.assignmentId, namedVisit.date);
  return visit && getVisitIntervention(visit, { records, timeZone });
};

export const selectReportSearchTexts = (records, report) => {
  const { authorName, siteName } = selectReportNames(records, report);
  return [report.title, report.body, authorName, siteName];
};

export const selectReportRow = (records, id) => {
  const report = records.get('reports', id);
  return report && { report, ...selectReportNames(records, report) };
};

/** "Harbour Point · today 08:00" as the `title`, with the sector and crew as the `subtitle`. */
export const selectInterventionLabel = (records, id, { format, t }) => {
  if (!id) return { title: t('reports.notLinked') };
  const intervention = records.get('interventions', id);
  if (!intervention) return { title: t('reports.linkElsewhere') };

  const { siteId, sectorId, agentIds, date } = intervention;
  const start = intervention.plannedStart ?? intervention.startedAt;
  return {
    title: joinLabels(
      records.get('sites', siteId)?.name,
      start ? format.dayAndTime(start) : format.day(date),
    ),
    subtitle: joinLabels(
      records.get('sectors', sectorId)?.name,
      selectUserNames(records, agentIds),
    ),
  };
};

/** No link, the current link, then the latest interventions with those of `userId` first. */
export const selectInterventionOptions = (
  records,
  { linkedId, userId, format, t },
) => {
  const latestIds = sortBy(
    records.all('interventions'),
    ({ agentIds, startedAt, createdAt }) =>
      `${Number(agentIds.includes(userId))}${startedAt ?? createdAt}`,
  )
    .slice(-MAX_INTERVENTION_OPTIONS)
    .reverse()
    .map(({ id }) => id);
  return [...new Set([null, linkedId, ...latestIds])].map(id => ({
    value: id,
    ...selectInterventionLabel(records, id, { format, t }),
  }));
};

export const selectCanCancelVisit = (records, namedVisit, context) => {
  const work = selectVisitWork(records, namedVisit, context.timeZone);
  return Boolean(work) && isUnstartedVisit(work) && canCancel(work, context);
};
