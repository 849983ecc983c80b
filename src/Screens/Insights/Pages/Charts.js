import { useTranslation } from '../../../Context/Language.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { Panel, useColumnCount } from '../Controls/Grid.js';
import { StepChart } from '../Controls/StepChart.js';
import { wordHours } from '../wording.js';

const MONTH_OF_DAYS = 31;
const QUARTER_OF_WEEKS = 14;

export const VisitsChart = ({ figures: { days, totals }, scope }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const hasRoom = useColumnCount() > 1;
  // A day's bar is too narrow for a figure of three digits.
  const fitsDays =
    days.length <= MONTH_OF_DAYS && days.every(({ done }) => done < 100);
  const roomyBars = fitsDays ? MONTH_OF_DAYS : QUARTER_OF_WEEKS;

  const series = [
    {
      label: t('insights.series.done'),
      tone: 'brand',
      valueOf: ({ done }) => done,
    },
    {
      label: t('insights.series.missed'),
      tone: 'bad',
      valueOf: ({ missed }) => missed,
    },
    {
      label: t('insights.series.open'),
      tone: 'border',
      valueOf: ({ planned, done, missed }) => planned - done - missed,
    },
  ];
  return (
    <Panel
      icon="calendar-check-outline"
      title={t('insights.visits')}
      aside={t('insights.plannedTotal', {
        total: format.number(totals.planned),
      })}
      empty={totals.planned === 0 && t('insights.noVisits')}
    >
      <StepChart
        days={days}
        series={series}
        mostBars={hasRoom ? roomyBars : undefined}
        figureOf={({ done }) => done}
        onOpen={({ from, to }) =>
          open('FigureRecords', { ...scope, from, to, kind: 'visits' })
        }
      />
    </Panel>
  );
};

export const HoursChart = ({ figures: { days, totals }, scope }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();

  const series = [
    {
      label: t('insights.series.worked'),
      tone: 'brand',
      valueOf: ({ workedMin, plannedMin }) =>
        Math.min(workedMin, plannedMin) / 60,
    },
    {
      label: t('insights.series.overPlan'),
      tone: 'warning',
      valueOf: ({ workedMin, plannedMin }) =>
        Math.max(0, workedMin - plannedMin) / 60,
    },
    {
      label: t('insights.series.restOfPlan'),
      tone: 'border',
      valueOf: ({ workedMin, plannedMin }) =>
        Math.max(0, plannedMin - workedMin) / 60,
    },
  ];
  return (
    <Panel
      icon="clock-check-outline"
      title={t('menu.Hours')}
      aside={t('insights.plannedTotal', {
        total: wordHours(totals.plannedMin, { t, format }),
      })}
      empty={
        totals.plannedMin + totals.workedMin === 0 && t('insights.noHours')
      }
    >
      <StepChart
        days={days}
        series={series}
        figureOf={({ workedMin }) => Math.round(workedMin / 60)}
        onOpen={({ from, to }) => open('Hours', { ...scope, from, to })}
      />
    </Panel>
  );
};
