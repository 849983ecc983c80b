import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { ListScreen } from '../../../Controls/Lists/ListScreen.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useSearch } from '../../../Hooks/useSearch.js';
import { DueChip } from '../../Appointments/Controls/StateChips.js';
import { QualityViews } from './QualityViews.js';
import { selectDueSites, selectLastScore } from './selectors.js';

const selectSearchTexts = (records, site) => [site.name, site.clientName];

const DueStatus = ({ site: { dueOn } }) => {
  const { t } = useTranslation();
  return dueOn ? (
    <DueChip date={dueOn} />
  ) : (
    <StatusChip
      icon="alert-circle-outline"
      tone="bad"
      label={t('inspections.never')}
    />
  );
};

const DueSiteCard = ({ site, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const score = useRecordSelector(selectLastScore, site);
  const subtitle = site.lastCheckedOn
    ? joinLabels(
        t('inspections.lastOn', {
          day: format.date(site.lastCheckedOn, 'day'),
        }),
        score?.toString(),
      )
    : t('inspections.every', { count: site.inspectEveryDays });
  return (
    <Card>
      <Row
        title={site.name}
        subtitle={subtitle}
        status={<DueStatus site={site} />}
        onPress={onPress}
      />
    </Card>
  );
};

const buildColumns = (t, format) => [
  {
    title: t('fieldNames.siteId'),
    flex: 2,
    isMain: true,
    render: ({ name }) => name,
  },
  {
    title: t('inspections.title'),
    render: site => t('inspections.every', { count: site.inspectEveryDays }),
  },
  {
    title: t('pages.lastCheck'),
    render: ({ lastCheckedOn }) =>
      lastCheckedOn ? capitalise(format.day(lastCheckedOn)) : '–',
  },
  {
    title: t('fieldNames.status'),
    width: 190,
    render: site => <DueStatus site={site} />,
  },
];

/** The sites to inspect. A tap starts the check. */
export const DueSites = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const dueSites = useRecordSelector(selectDueSites, useMe(), useToday());
  const matchingSites = useSearch(dueSites, selectSearchTexts, query);
  const startCheck = ({ id }) =>
    navigation.navigate('CheckForm', { siteId: id });

  return (
    <ListScreen
      title={t('menu.Quality')}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('inspections.search'),
      }}
      views={<QualityViews value="due" />}
      items={matchingSites}
      renderCard={site => (
        <DueSiteCard site={site} onPress={() => startCheck(site)} />
      )}
      columns={buildColumns(t, format)}
      onOpen={startCheck}
      empty={{
        icon: 'calendar-check-outline',
        message: t('inspections.none'),
        hint: t('inspections.noneHint'),
      }}
    />
  );
};
