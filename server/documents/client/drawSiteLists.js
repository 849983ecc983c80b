import { bandOf } from '@tidyround/domain/quality/score';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { formatDate } from '@tidyround/domain/translations/formats';
import { drawSection } from '../pdfBlocks.js';
import { drawTable } from '../pdfTable.js';
import {
  buildOutcomeCell,
  formatPresence,
  formatTaskCount,
  formatTimeSpan,
} from './workCells.js';

const FONT_SIZE = 8;
const PADDING = 4;

/** Draws nothing without `items`. Each of `columns` also has `getCell(item)`. */
const drawList = (pdf, title, items, columns) => {
  if (items.length === 0) return;
  drawSection(pdf, title);
  drawTable(pdf, {
    columns: columns.map(column => ({ ...column, size: FONT_SIZE })),
    rows: items.map(item => columns.map(({ getCell }) => getCell(item))),
    padding: PADDING,
  });
};

const createColumns = (pdf, { sectorNames, timeZone }) => {
  const { t, locale } = pdf;
  const createColumn = (title, flex, getCell) => ({ title, flex, getCell });
  return {
    date: createColumn(t('fieldNames.date'), 66, ({ date }) =>
      formatDate(date, locale, 'weekdayShort'),
    ),
    sector: createColumn(t('fieldNames.sectorId'), 104, ({ sectorId }) =>
      sectorNames.get(sectorId),
    ),
    slot: createColumn(
      t('clientReports.plannedTime'),
      64,
      ({ start, end }) => `${start}–${end}`,
    ),
    times: createColumn(t('clientReports.actualTime'), 64, work =>
      formatTimeSpan(pdf, work, timeZone),
    ),
    outcome: createColumn(t('fieldNames.status'), 76, work =>
      buildOutcomeCell(pdf, work),
    ),
    presence: createColumn(t('clientReports.presence'), 80, work =>
      formatPresence(pdf, work),
    ),
    taskCount: createColumn(t('clientReports.tasks'), 45, formatTaskCount),
    description: createColumn(
      t('fieldNames.description'),
      185,
      ({ description }) => description,
    ),
    score: createColumn(t('insights.score'), 329, ({ score }) => ({
      text: `${score} / 100`,
      tone: bandOf(score),
      variant: 'label',
    })),
    task: createColumn(t('clientReports.task'), 295, ({ task }) => task),
    taskVisits: createColumn(t('insights.visits'), 100, counts =>
      t('insights.outOf', counts),
    ),
  };
};

/** For each task of each sector, at how many (`part`) of its completed visits (`whole`) it was ticked. */
const countTasks = visits => {
  const doneVisits = visits.filter(({ outcome }) => outcome === 'done');
  const visitsBySector = groupBy(doneVisits, ({ sectorId }) => [sectorId]);
  return [...visitsBySector].flatMap(([sectorId, sectorVisits]) =>
    [...groupBy(sectorVisits, ({ tasks }) => new Set(tasks))].map(
      ([task, taskVisits]) => ({
        sectorId,
        task,
        part: taskVisits.filter(visit => visit.doneTasks.includes(task)).length,
        whole: taskVisits.length,
      }),
    ),
  );
};

/** Draws the tables of `summary`, which comes from `loadSiteSummary`. */
export const drawSiteLists = (pdf, summary, timeZone) => {
  const { t } = pdf;
  const { visits, extraJobs, checks, sectorNames } = summary;
  const columns = createColumns(pdf, { sectorNames, timeZone });
  const { date, sector, times, presence } = columns;

  drawList(pdf, t('insights.checks'), checks, [date, sector, columns.score]);
  drawList(pdf, t('insights.extraWork'), extraJobs, [
    date,
    sector,
    columns.description,
    times,
    presence,
  ]);
  drawList(pdf, t('insights.visits'), visits, [
    date,
    sector,
    columns.slot,
    times,
    columns.outcome,
    presence,
    columns.taskCount,
  ]);
  drawList(pdf, t('clientReports.tasksDone'), countTasks(visits), [
    sector,
    columns.task,
    columns.taskVisits,
  ]);
};
