import { TARGET_SCORE, bandOf } from '@tidyround/domain/quality/score';
import { PERIODS, scoreTrend } from '@tidyround/domain/quality/trend';
import { useMemo } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { ScoreChart } from '../../../Controls/ScoreChart.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';

const DATE_STYLES = { day: 'weekdayShort', week: 'dayShort', month: 'month' };

/** A title with the period's average, over one point for each of its days, weeks or months. */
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
  const points = steps.map(({ from, score }) => {
    const day = format.date(from, DATE_STYLES[step]);
    const name = step === 'week' ? t('quality.weekOf', { day }) : day;
    return { name, score, tick: hasTicks && name };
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
        subtitle={joinLabels(
          t(`quality.averages.${period}`),
          t('common.target', { score: TARGET_SCORE }),
        )}
        aside={<StatusChip label={average} tone={bandOf(average)} />}
        {...row}
      />
      <ScoreChart points={points} height={hasTicks ? 120 : 80} />
      {hasAxis && !hasTicks && (
        <Line spread aria-hidden style={{ marginTop: -4 }}>
          <Text variant="secondary">{points[0].name}</Text>
          <Text variant="secondary">{points.at(-1).name}</Text>
        </Line>
      )}
    </>
  );
};
