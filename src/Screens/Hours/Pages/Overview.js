import { sumEntries } from '@tidyround/domain/hours/totals';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useFirstDayHeld } from '../useHours.js';
import { formatDifference } from '../wording.js';

/** Says what the hours lack while the server cannot be reached. */
export const GapNote = ({ gap }) => {
  const { t } = useTranslation();
  const day = useFormat().day(useFirstDayHeld());
  return (
    <Note tone="warning" icon="cloud-off-outline">
      {t(`hours.gaps.${gap}`, { day })}
    </Note>
  );
};

const Figure = ({ value, label, variant = 'heading' }) => (
  <Column>
    <Text variant={variant}>{value}</Text>
    <Text variant="secondary">{label}</Text>
  </Column>
);

/** The three figures add up. What the difference leaves out is listed under them. */
export const Overview = ({ entries }) => {
  const { t } = useTranslation();
  const totals = useMemo(() => sumEntries(entries), [entries]);
  const { workedMin, plannedMin, dueMin, differenceMin } = totals;
  const uncomparedMinutes = {
    underWay: workedMin - dueMin - differenceMin,
    remaining: totals.remainingMin,
    absence: totals.absenceMin,
  };
  const uncompared = Object.entries(uncomparedMinutes)
    .filter(([, minutes]) => minutes > 0)
    .map(([name, minutes]) =>
      t(`hours.uncompared.${name}`, { time: formatMinutes(minutes) }),
    );

  return (
    <Card>
      <Line spread wrap gap={12} style={styles.figures}>
        <Figure
          variant="figure"
          value={formatMinutes(workedMin)}
          label={t('hours.worked')}
        />
        <Figure
          value={formatMinutes(dueMin)}
          label={t(
            totals.remainingMin > 0 ? 'hours.plannedSoFar' : 'hours.planned',
          )}
        />
        <Figure
          value={formatDifference(differenceMin)}
          label={t('hours.difference')}
        />
      </Line>
      {plannedMin > 0 && <ProgressBar value={workedMin / plannedMin} />}
      {uncompared.length > 0 && (
        <Text variant="secondary">
          {t('hours.notCompared', { list: joinLabels(...uncompared) })}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', maxWidth: 480 },
});
