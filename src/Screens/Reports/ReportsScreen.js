import { isLead } from '@tidyround/domain/people/roles';
import { useMemo, useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../../Controls/Chips.js';
import { RecordFilter, bindFilter } from '../../Controls/Lists/FilterChip.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useReachedPeople } from '../../Hooks/useReachedPeople.js';
import { useAll, useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useSearch } from '../../Hooks/useSearch.js';
import { ReportDrafts, useReportDrafts } from './Controls/ReportDrafts.js';
import { buildReportColumns } from './Items/reportColumns.js';
import { ReportItem } from './Items/ReportItem.js';
import {
  selectActionReportCount,
  selectReportSearchTexts,
  selectReports,
} from './selectors.js';

const renderCard = ({ id }) => <ReportItem id={id} />;

export const ReportsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const sites = useAll('sites');
  const authors = useReachedPeople();
  const drafts = useReportDrafts();
  const { siteId, authorId, show } = route.params ?? {};
  const needsAction = show === 'action';
  const actionCount = useRecordSelector(selectActionReportCount);
  const [query, setQuery] = useState('');
  const reports = useRecordSelector(selectReports, {
    siteId,
    authorId,
    needsAction,
  });
  const matchingReports = useSearch(reports, selectReportSearchTexts, query);
  const columns = useMemo(() => buildReportColumns(t, format), [t, format]);

  const openForm = params => navigation.navigate('ReportForm', params);
  const openReport = ({ id }) => navigation.navigate('Report', { id });

  return (
    <ListScreen
      title={t('menu.Reports')}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('reports.search'),
      }}
      chips={
        <>
          {isLead(me) && (actionCount > 0 || needsAction) && (
            <Chip
              role="checkbox"
              title={t('fieldNames.needsAction')}
              count={actionCount}
              isSelected={needsAction}
              onPress={() =>
                navigation.setParams({
                  show: needsAction ? undefined : 'action',
                })
              }
            />
          )}
          <RecordFilter
            title={t('fieldNames.siteId')}
            records={sites}
            {...bindFilter('siteId', route.params, navigation.setParams)}
          />
          {isLead(me) && (
            <RecordFilter
              title={t('reports.author')}
              records={authors}
              {...bindFilter('authorId', route.params, navigation.setParams)}
            />
          )}
        </>
      }
      create={{
        title: t('reports.report'),
        label: t('reports.new'),
        onPress: () => openForm(),
      }}
      header={
        drafts.length > 0 && <ReportDrafts drafts={drafts} onOpen={openForm} />
      }
      items={matchingReports}
      isFiltered={Boolean(siteId || authorId || needsAction)}
      renderCard={renderCard}
      columns={columns}
      onOpen={openReport}
      empty={{
        icon: 'file-document-outline',
        message: t('reports.none'),
        hint: t('reports.noneHint'),
      }}
      footer={<OlderHistory entities={['reports', 'interventions']} />}
    />
  );
};
