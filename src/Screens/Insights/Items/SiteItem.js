import { percentOnTime } from '@tidyround/domain/insights/tally';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { ScoreRing } from '../../../Controls/ScoreRing.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useColumnCount } from '../Controls/Grid.js';
import { wordHours, wordPercent } from '../wording.js';

const Figures = ({ tally }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return [
    [t('insights.series.done'), tally.done],
    [
      t('insights.series.missed'),
      tally.missed,
      tally.missed > 0 ? 'bad' : 'text',
    ],
    [t('insights.onTime'), wordPercent(percentOnTime(tally), t)],
    [t('insights.series.worked'), wordHours(tally.workedMin, { t, format })],
  ].map(([label, value, tone]) => (
    <Column key={label} style={{ width: 80 }}>
      <Text variant="label" tone={tone}>
        {value}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {label}
      </Text>
    </Column>
  ));
};

export const SiteItem = ({ site, tally, score, onPress }) => {
  const { t } = useTranslation();
  const hasRoom = useColumnCount() > 1;
  const summary =
    tally &&
    !hasRoom &&
    joinLabels(
      t('insights.doneCount', { count: tally.done }),
      tally.missed > 0 && t('insights.missedCount', { count: tally.missed }),
    );
  return (
    <Row
      leading={<ScoreRing score={score} size={40} />}
      title={site.name}
      subtitle={summary || site.clientName || site.addressText}
      aside={tally && hasRoom && <Figures tally={tally} />}
      onPress={onPress}
    />
  );
};
