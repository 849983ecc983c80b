import { totalsOf } from '@tidyround/domain/hours/totals';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { ReviewNote } from '../Controls/ReviewNote.js';
import { formatDifference } from '../wording.js';

const Figure = ({ value, label, variant = 'heading' }) => (
  <Column>
    <Text variant={variant}>{value}</Text>
    <Text variant="secondary">{label}</Text>
  </Column>
);

export const Overview = ({ entries, partialFrom, onReview }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { workedMin, plannedMin, differenceMin } = useMemo(
    () => totalsOf(entries),
    [entries],
  );

  return (
    <Column gap={10}>
      {Boolean(partialFrom) && (
        <Note tone="warning" icon="cloud-off-outline">
          {t('hours.partial', { day: format.day(partialFrom) })}
        </Note>
      )}
      <Card>
        <Line
          spread
          wrap
          gap={12}
          style={{ alignItems: 'flex-end', maxWidth: 480 }}
        >
          <Figure
            variant="figure"
            value={formatMinutes(workedMin)}
            label={t('hours.worked')}
          />
          <Figure
            value={formatMinutes(plannedMin)}
            label={t('hours.planned')}
          />
          <Figure
            value={formatDifference(differenceMin)}
            label={t('hours.soFar')}
          />
        </Line>
        {plannedMin > 0 && <ProgressBar value={workedMin / plannedMin} />}
      </Card>
      <ReviewNote entries={entries} onReview={onReview} />
    </Column>
  );
};
