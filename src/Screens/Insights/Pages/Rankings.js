import { TOP_RATING, bandOf, scoreOf } from '@tidyround/domain/quality/score';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup } from '../../../Hooks/useRecords.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { TARGET } from '../../../Themes/metrics.js';
import { Panel } from '../Controls/Grid.js';

const Ranking = ({ rows, nameOf, onOpen, empty, ...panel }) => {
  const { t } = useTranslation();
  const renderItem = row => (
    <Touchable onPress={() => onOpen(row)} style={styles.row}>
      <Line>
        <Column fill>
          <Text numberOfLines={2}>{nameOf(row)}</Text>
        </Column>
        <Text variant="secondary">
          {t('insights.checkCount', { count: row.count })}
        </Text>
        <Text variant="label" tone={bandOf(row.score)}>
          {row.figure ?? row.score}
        </Text>
      </Line>
      <ProgressBar value={row.score / 100} tone={bandOf(row.score)} />
    </Touchable>
  );
  return (
    <Panel
      empty={rows.length === 0 && (empty || t('insights.noChecks'))}
      {...panel}
    >
      <ShowMore first={5} items={rows} renderItem={renderItem} />
    </Panel>
  );
};

export const SiteScores = ({ figures, scope }) => {
  const { t } = useTranslation();
  const getSite = useLookup('sites');
  const open = useOpen();
  return (
    <Ranking
      icon="star-check-outline"
      title={t('insights.qualityBySite')}
      rows={figures.quality.sites}
      nameOf={({ id }) => getSite(id)?.name}
      onOpen={({ id }) =>
        open('FigureRecords', { ...scope, kind: 'checks', siteId: id })
      }
    />
  );
};

export const AgentScores = ({ figures, scope }) => {
  const { t } = useTranslation();
  const getUser = useLookup('users');
  const open = useOpen();
  return (
    <Ranking
      icon="account-star-outline"
      title={t('insights.qualityByAgent')}
      rows={figures.quality.agents}
      nameOf={({ id }) => getUser(id)?.displayName}
      onOpen={({ id }) =>
        open('FigureRecords', { ...scope, kind: 'checks', userId: id })
      }
    />
  );
};

export const WeakestItems = ({ figures: { quality }, scope }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const rows = quality.items.map(item => ({
    ...item,
    id: item.label,
    score: scoreOf([item]),
    figure: `${format.number(item.rating)}/${TOP_RATING}`,
  }));
  return (
    <Ranking
      icon="trending-down"
      title={t('insights.weakestItems')}
      empty={quality.count > 0 && t('insights.fullMarks')}
      rows={rows}
      nameOf={({ label }) => label}
      onOpen={({ label }) =>
        open('FigureRecords', { ...scope, kind: 'checks', label })
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { minHeight: TARGET, justifyContent: 'center', gap: 6 },
});
