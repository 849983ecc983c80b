import { percentDone, percentOnTime } from '@tidyround/domain/insights/tally';
import { bandOf } from '@tidyround/domain/quality/score';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { Cell, Grid, useColumnCount } from '../Controls/Grid.js';
import { NO_FIGURE, wordHours, wordPercent } from '../wording.js';

const wordDifference = (minutes, t, format) => {
  if (minutes === 0) return t('insights.asPlanned');
  const hours = wordHours(Math.abs(minutes), { t, format });
  return t(minutes > 0 ? 'insights.overPlanBy' : 'insights.underPlanBy', {
    hours,
  });
};

const headlinesOf = ({ totals, quality }, t, format) => {
  const outOf = (part, whole) =>
    t('insights.outOf', {
      part: format.number(part),
      whole: format.number(whole),
    });
  return [
    {
      icon: 'check-circle-outline',
      label: t('insights.visitsDone'),
      value: wordPercent(percentDone(totals), t),
      detail: outOf(totals.done, totals.done + totals.missed),
    },
    {
      icon: 'calendar-remove-outline',
      label: t('insights.visitsMissed'),
      value: format.number(totals.missed),
      tone: totals.missed > 0 ? 'bad' : 'text',
      detail: t('insights.cancelledCount', { count: totals.cancelled }),
    },
    {
      icon: 'timer-check-outline',
      label: t('insights.onTime'),
      value: wordPercent(percentOnTime(totals), t),
      detail: outOf(totals.onTime, totals.started),
    },
    {
      icon: 'clock-check-outline',
      label: t('insights.hoursWorked'),
      value: wordHours(totals.workedMin, { t, format }),
      detail: wordDifference(totals.differenceMin, t, format),
    },
    {
      icon: 'star-check-outline',
      label: t('insights.averageScore'),
      value: quality.score ?? NO_FIGURE,
      tone: quality.score === null ? 'text' : bandOf(quality.score),
      detail: t('insights.checkCount', { count: quality.count }),
    },
    {
      icon: 'broom',
      label: t('insights.extraWork'),
      value: format.number(totals.extra),
      detail: t('insights.beyondPlan'),
    },
  ];
};

export const Headlines = ({ figures }) => {
  const { t } = useTranslation();
  const format = useFormat();
  // The six cards fill rows of two, three or six.
  const span = useColumnCount() === 2 ? 2 / 3 : 1 / 2;
  return (
    <Grid>
      {headlinesOf(figures, t, format).map(
        ({ icon, label, value, tone, detail }) => (
          <Cell key={icon} span={span}>
            <Card
              role="group"
              aria-label={label}
              style={{ flexGrow: 1, gap: 2 }}
            >
              <Line
                spread
                gap={4}
                style={{ flexGrow: 1, alignItems: 'flex-start' }}
              >
                <Text variant="caption">{label}</Text>
                <Icon name={icon} size={18} tone="brand" />
              </Line>
              <Text variant="figure" tone={tone}>
                {value}
              </Text>
              <Text variant="secondary">{detail}</Text>
            </Card>
          </Cell>
        ),
      )}
    </Grid>
  );
};
