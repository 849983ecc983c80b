import { useNavigation, useRoute } from '@react-navigation/native';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Panel } from '../Controls/Grid.js';
import { HistoryItem } from '../Items/HistoryItem.js';

const TITLES = {
  all: 'common.all',
  visits: 'insights.visits',
  missed: 'insights.series.missed',
  extraJobs: 'insights.extraWork',
  checks: 'insights.checks',
  reports: 'menu.Reports',
  complaints: 'complaints.complaints',
};

const listsOf = (history, today) => {
  const all = newestFirst(
    ['visits', 'extraJobs', 'checks', 'reports', 'complaints']
      .flatMap(kind => history[kind].map(entry => ({ ...entry, kind })))
      .filter(({ date }) => date <= today),
    'date',
  );
  return Object.keys(TITLES)
    .map(name => ({
      name,
      entries: all.filter(({ kind, outcome }) =>
        ['all', kind, outcome].includes(name),
      ),
    }))
    .filter(({ entries }) => entries.length > 0);
};

/** What happened at a site, newest first. The route's `show` narrows it. */
export const SiteHistory = ({ history }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { show } = useRoute().params;
  const today = useToday();
  const lists = useMemo(() => listsOf(history, today), [history, today]);
  const chosen = lists.find(({ name }) => name === show) ?? lists[0];

  return (
    <Panel
      icon="history"
      title={t('insights.history')}
      empty={!chosen && t('insights.noHistory')}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ gap: 8 }}
      >
        {lists.map(({ name, entries }) => (
          <Chip
            key={name}
            title={t(TITLES[name])}
            count={entries.length}
            isSelected={name === chosen.name}
            onPress={() => navigation.setParams({ show: name })}
          />
        ))}
      </ScrollView>
      <ShowMore
        isDivided
        first={9}
        items={chosen?.entries}
        renderItem={entry => <HistoryItem entry={entry} />}
      />
    </Panel>
  );
};
