import { groupBy } from '@tidyround/domain/records/groupBy';
import { formatDate } from '@tidyround/domain/translations/formats';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { createPdf, finishPdf } from '../pdf.js';
import {
  columnOf,
  drawFacts,
  drawParagraph,
  drawSection,
  drawTitle,
} from '../pdfBlocks.js';
import { drawPictureRows, loadPictures } from '../pdfPhotos.js';
import { GAP } from '../pdfStyle.js';
import { drawTable } from '../pdfTable.js';
import { writeText } from '../pdfText.js';
import {
  buildOutcomeCell,
  formatTaskCount,
  formatTimeSpan,
} from './workCells.js';

const MAX_PHOTO_COUNT = 4;
const MAX_REPORT_ROW_COUNT = 2;

// Heights in points, by which the lists are cut to keep the proof on one page.
const HEADING_HEIGHT = 32;
const ROW_HEIGHT = 15;
const PHOTO_ROW_HEIGHT = 100;

const getFreeHeight = ({ doc }) => doc.page.maxY() - doc.y;

const getListHeight = rowCount =>
  rowCount > 0 ? HEADING_HEIGHT + rowCount * ROW_HEIGHT + GAP : 0;

/** Draws `{ text, tone }` items of one line, in two columns if one is too long, and counts any others. */
const drawBoundedList = (pdf, title, items, maxRowCount) => {
  if (items.length === 0 || maxRowCount < 1) return;
  const columnCount = items.length > maxRowCount ? 2 : 1;
  const cells = items.slice(0, maxRowCount * columnCount);
  if (cells.length < items.length) {
    cells.pop();
    const number = items.length - cells.length;
    cells.push({
      text: pdf.t('clientReports.andMore', { number }),
      tone: 'muted',
    });
  }

  drawSection(pdf, title, 0);
  const top = pdf.doc.y;
  const rowCount = Math.ceil(cells.length / columnCount);
  cells.forEach(({ text, tone }, index) => {
    const column = columnOf(Math.floor(index / rowCount), columnCount);
    const y = top + (index % rowCount) * ROW_HEIGHT;
    writeText(pdf, text, { ...column, y, tone, lines: 1 });
  });
  pdf.doc.y = top + rowCount * ROW_HEIGHT + GAP;
};

const drawAttendances = (pdf, { date, attendances }, timeZone) => {
  const { t } = pdf;
  const groups = groupBy(attendances, ({ presence }) => [presence]);
  drawTable(pdf, {
    columns: [
      { title: t('clientReports.actualTime'), flex: 2.4, variant: 'label' },
      { title: t('clientReports.presence'), flex: 2, variant: 'label' },
      { title: t('clientReports.crewSize') },
    ],
    rows: [...groups].map(([presence, group]) => [
      formatTimeSpan(pdf, { date, attendances: group }, timeZone),
      t(`presence.kinds.${presence}`),
      group.length,
    ]),
  });
};

const drawTasks = (pdf, work, maxHeight) => {
  const taskCount = formatTaskCount(work);
  if (!taskCount) return;
  const items = work.tasks.map(task =>
    work.doneTasks.includes(task)
      ? { text: `☑ ${task}` }
      : { text: `☐ ${task}`, tone: 'muted' },
  );
  const maxRowCount = Math.floor(
    (maxHeight - HEADING_HEIGHT - GAP) / ROW_HEIGHT,
  );
  const title = `${pdf.t('clientReports.tasksDone')} · ${taskCount}`;
  drawBoundedList(pdf, title, items, Math.max(maxRowCount, 1));
};

const formatPlan = ({ t }, { work, isRework }) => {
  if (work.start) return `${work.start}–${work.end}`;
  return isRework ? t('quality.rework') : t('insights.extraWork');
};

/** Returns the `{ fileName, content }` of a visit's proof, which is always one page. */
export const buildVisitPdf = async (
  proof,
  { actor: { locale }, timeZone },
  photoStore,
) => {
  const { site, work, reportTitles } = proof;
  const t = translatorFor(locale);
  const kind = t('clientReports.proof');
  const day = formatDate(work.date, locale, 'full');
  const pdf = createPdf({
    title: `${kind} – ${site.name} – ${day}`,
    locale,
    ...proof.letterhead,
  });
  const files = await loadPictures(
    photoStore,
    proof.photos.slice(-MAX_PHOTO_COUNT),
    'thumb',
  );
  const pictures = files.map(file => ({ ...file, isPortrait: false }));

  const subtitle = site.addressText.replace(/\s*\n\s*/g, ', ');
  drawTitle(pdf, { kind, title: site.name, subtitle, lines: 2 });
  drawFacts(
    pdf,
    [
      [t('fieldNames.date'), day],
      [t('fieldNames.status'), buildOutcomeCell(pdf, work).text],
      [t('fieldNames.sectorId'), proof.sectorName],
      [t('clientReports.plannedTime'), formatPlan(pdf, proof)],
      [t('pdf.client'), site.clientName],
    ],
    { lines: 2 },
  );
  if (work.description) {
    drawParagraph(pdf, work.description.replace(/\s+/g, ' '), { lines: 4 });
  }
  drawAttendances(pdf, work, timeZone);

  const reservedHeight =
    getListHeight(Math.min(reportTitles.length, MAX_REPORT_ROW_COUNT)) +
    (pictures.length > 0 ? PHOTO_ROW_HEIGHT : 0);
  drawTasks(pdf, work, getFreeHeight(pdf) - reservedHeight);
  const reportItems = reportTitles.map(text => ({ text }));
  drawBoundedList(pdf, t('menu.Reports'), reportItems, MAX_REPORT_ROW_COUNT);
  drawPictureRows(pdf, pictures, MAX_PHOTO_COUNT);
  return finishPdf(pdf);
};
