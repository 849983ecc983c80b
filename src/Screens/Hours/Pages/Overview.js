import { sumEntries } from '@tidyround/domain/hours/totals';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { formatDifference } from '../wording.js';

const Figure = ({ value, label, variant = 'heading', style }) => (
  <Column style={style}>
    <Text variant={variant}>{value}</Text>
    <Text variant="secondary">{label}</Text>
  </Column>
);

/** The difference, beside the two figures that it compares. */
const PastVisits = ({ dueMin, differenceMin }) => {
  const { t } = useTranslation();
  return (
    <Line gap={12}>
      <Column fill>
        <Text variant="label">{t('hours.pastDifference')}</Text>
        <Text variant="secondary">
          {t('hours.workedForPlanned', {
            worked: formatMinutes(dueMin + differenceMin, t),
            planned: formatMinutes(dueMin, t),
          })}
        </Text>
      </Column>
      <Text variant="heading">{formatDifference(differenceMin, t)}</Text>
    </Line>
  );
};

export const Overview = ({ entries }) => {
  const { t } = useTranslation();
  const totals = useMemo(() => sumEntries(entries), [entries]);
  const { workedMin, plannedMin, remainingMin, absenceMin } = totals;
  const restOfPlan = joinLabels(
    remainingMin > 0 &&
      t('hours.remainingTime', { time: formatMinutes(remainingMin, t) }),
    absenceMin > 0 &&
      t('hours.absenceTime', { time: formatMinutes(absenceMin, t) }),
  );

  return (
    <Card>
      <Line spread wrap gap={12} style={styles.figures}>
        <Figure
          variant="figure"
          value={formatMinutes(workedMin, t)}
          label={t('hours.worked')}
        />
        <Figure
          value={formatMinutes(plannedMin, t)}
          label={t('hours.planned')}
          style={styles.lastFigure}
        />
      </Line>
      {plannedMin > 0 && <ProgressBar value={workedMin / plannedMin} />}
      {Boolean(restOfPlan) && <Text variant="secondary">{restOfPlan}</Text>}
      <Divider />
      <PastVisits {...totals} />
    </Card>
  );
};

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  lastFigure: { alignItems: 'flex-end' },
});
