import { bandOf } from '@tidyround/domain/quality/score';
import { sortBy } from '@tidyround/domain/text/sorting';
import { formatDate } from '@tidyround/domain/translations/formats';
import { loadClientWork } from './client/loadWork.js';
import { buildOutcomeCell, formatTimeSpan } from './client/workCells.js';
import { drawSection } from './pdfBlocks.js';
import { drawTable } from './pdfTable.js';

/** Returns the `reworks` and `rechecks` of `check` at its site. `isPrintable` filters the re-checks. */
export const loadFollowUp = async (reader, check, { isPrintable, now }) => {
  const { id, siteId } = check;
  const jobs = await reader.findRecords('interventions', {
    checkId: id,
    siteId,
  });
  const rechecks = await reader.findRecords('quality-checks', {
    siteId,
    recheckOf: id,
  });
  const reworks = await loadClientWork(
    reader,
    jobs.filter(({ outcome }) => outcome !== 'cancelled'),
    now,
  );
  return {
    reworks: sortBy(reworks, ({ date }) => date),
    rechecks: sortBy(rechecks.filter(isPrintable), ({ date }) => date),
  };
};

export const drawFollowUp = (pdf, { reworks, rechecks }, timeZone) => {
  if (reworks.length + rechecks.length === 0) return;
  const { t, locale } = pdf;
  drawSection(pdf, t('fieldNames.followUp'));
  drawTable(pdf, {
    columns: [
      { title: t('fieldNames.type') },
      { title: t('fieldNames.date') },
      { title: t('clientReports.actualTime') },
      { title: t('fieldNames.outcome') },
    ],
    rows: [
      ...reworks.map(rework => [
        t('quality.rework'),
        formatDate(rework.date, locale, 'full'),
        formatTimeSpan(pdf, rework, timeZone),
        buildOutcomeCell(pdf, rework),
      ]),
      ...rechecks.map(({ date, score }) => [
        t('quality.recheck'),
        formatDate(date, locale, 'full'),
        '',
        { text: `${score} / 100`, tone: bandOf(score), variant: 'label' },
      ]),
    ],
  });
};
