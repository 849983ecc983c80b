import { isLead } from '@tidyround/domain/people/roles';
import { matcherFor } from '@tidyround/domain/text/search';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo, useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { optionsOf } from '../../Controls/Forms/options.js';
import { FilterChip } from '../../Controls/Lists/FilterChip.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useReachedPeople } from '../../Hooks/useReachedPeople.js';
import { useAll, useMe, useRecords } from '../../Hooks/useRecords.js';
import { ReportDrafts, useReportDrafts } from './Controls/ReportDrafts.js';
import { ReportItem, ReportMarks, ReportPicture } from './Items/ReportItem.js';

const useRows = ({ siteId, authorId, query }) => {
  const records = useRecords();
  const rows = useMemo(
    () =>
      newestFirst(records.all('reports')).map(report => ({
        id: report.id,
        report,
        author: records.get('users', report.authorId),
        site: records.get(
          'sites',
          records.get('interventions', report.interventionId)?.siteId,
        ),
      })),
    [records],
  );

  return useMemo(() => {
    const matches = matcherFor(query);
    return rows.filter(
      ({ report, author, site }) =>
        (!siteId || site?.id === siteId) &&
        (!authorId || report.authorId === authorId) &&
        matches(report.title, report.body, author?.displayName, site?.name),
    );
  }, [rows, siteId, authorId, query]);
};

export const ReportsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const sites = useAll('sites');
  const authors = useReachedPeople();
  const drafts = useReportDrafts();
  const { siteId, authorId } = route.params ?? {};
  const [query, setQuery] = useState('');
  const rows = useRows({ siteId, authorId, query });

  const openForm = params => navigation.navigate('ReportForm', params);
  const openReport = ({ id }) => navigation.navigate('Report', { id });
  const createFilterSetter = name => value =>
    navigation.setParams({ [name]: value ?? undefined });

  const columns = [
    {
      width: 60,
      render: ({ report }) => <ReportPicture report={report} size={44} />,
    },
    {
      title: t('fieldNames.title'),
      flex: 2,
      isMain: true,
      render: ({ report }) => report.title,
    },
    { title: t('fieldNames.siteId'), render: ({ site }) => site?.name },
    { title: t('reports.author'), render: ({ author }) => author?.displayName },
    {
      title: t('fieldNames.date'),
      flex: 1.4,
      render: ({ report }) => capitalise(format.dayAndTime(report.createdAt)),
    },
    {
      title: t('fieldNames.photoIds'),
      width: 80,
      render: ({ report }) => report.photoIds.length || '–',
    },
    { flex: 1.2, render: ({ report }) => <ReportMarks report={report} /> },
  ];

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
          <FilterChip
            title={t('fieldNames.siteId')}
            options={optionsOf(sites, { chosen: siteId })}
            value={siteId}
            onChange={createFilterSetter('siteId')}
          />
          {isLead(me) && (
            <FilterChip
              title={t('reports.author')}
              options={optionsOf(authors, { chosen: authorId })}
              value={authorId}
              onChange={createFilterSetter('authorId')}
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
      items={rows}
      isFiltered={Boolean(siteId || authorId)}
      renderCard={row => <ReportItem {...row} />}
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
