import { bandOf } from '@tidyround/domain/quality/score';
import { PERIODS, scoreTrend } from '@tidyround/domain/quality/trend';
import { useMemo } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { BarChart } from '../../../Controls/BarChart.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';

const DATE_STYLES = { day: 'weekdayShort', week: 'dayShort', month: 'month' };

/** A title with the period's average, over one bar for each of its days, weeks or months. */
export const ScoreTrend = ({ checks, period = '8-weeks', hasAxis, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const hasTicks = useIsWide() && hasAxis;
  const { average, steps } = useMemo(
    () => scoreTrend(checks, PERIODS[period], today),
    [checks, period, today],
  );
  const { step } = PERIODS[period];
  const bars = steps.map(({ from, score }) => {
    const day = format.date(from, DATE_STYLES[step]);
    const name = step === 'week' ? t('quality.weekOf', { day }) : day;
    // Good scores keep the brand colour, so that the others stand out.
    const tone = bandOf(score) === 'good' ? 'brand' : bandOf(score);
    return { name, value: score, tone, tick: hasTicks && name };
  });

  if (average === null) {
    return (
      <Row
        icon="star-check-outline"
        subtitle={t('quality.noneLately')}
        {...row}
      />
    );
  }
  return (
    <>
      <Row
        icon="star-check-outline"
        subtitle={t(`quality.averages.${period}`)}
        aside={<StatusChip label={average} tone={bandOf(average)} />}
        {...row}
      />
      <BarChart bars={bars} most={100} height={hasTicks ? 96 : 56} />
      {hasAxis && !hasTicks && (
        <Line spread aria-hidden style={{ marginTop: -4 }}>
          <Text variant="secondary">{bars[0].name}</Text>
          <Text variant="secondary">{bars.at(-1).name}</Text>
        </Line>
      )}
    </>
  );
};
