import { isLead } from '@tidyround/domain/people/roles';
import {
  REQUEST_TYPES,
  isUnresolved,
} from '@tidyround/domain/requests/requests';
import { matcherFor } from '@tidyround/domain/text/search';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo, useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../../Controls/Chips.js';
import { FilterChip } from '../../Controls/Lists/FilterChip.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';
import { RequestStatus } from './Controls/RequestStatus.js';
import { CoverCard } from './Cover/CoverCard.js';
import { RequestItem, RequestSummary } from './Items/RequestItem.js';

const LISTS = ['ongoing', 'resolved', 'closed'];

const useRows = ({ type, query }) => {
  const records = useRecords();
  return useMemo(() => {
    const matches = matcherFor(query);
    return newestFirst(records.all('requests'))
      .filter(request => !type || request.type === type)
      .map(request => ({
        id: request.id,
        request,
        list: isUnresolved(request) ? 'ongoing' : request.status,
        author: records.get('users', request.authorId)?.displayName,
        assignee: records.get('users', request.assigneeId)?.displayName,
        site: records.get('sites', request.siteId)?.name,
      }))
      .filter(({ request, author, site }) =>
        matches(request.subject, request.description, author, site),
      );
  }, [records, type, query]);
};

export const RequestsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { type, status } = route.params ?? {};
  const shownList = LISTS.includes(status) ? status : 'ongoing';
  const [query, setQuery] = useState('');
  const rows = useRows({ type, query });
  const rowsIn = wanted => rows.filter(({ list }) => list === wanted);
  const open = ({ id }) => navigation.navigate('Request', { id });

  const columns = [
    {
      title: t('fieldNames.subject'),
      flex: 2.4,
      render: row => <RequestSummary {...row} />,
    },
    { title: t('requests.author'), render: ({ author }) => author },
    {
      title: t('fieldNames.date'),
      render: ({ request }) => capitalise(format.dayAndTime(request.createdAt)),
    },
    {
      title: t('fieldNames.assigneeId'),
      render: ({ assignee }) => assignee ?? '–',
    },
    {
      title: t('fieldNames.status'),
      width: 160,
      render: ({ request }) => <RequestStatus request={request} />,
    },
  ];

  const chips = (
    <>
      {LISTS.map(list => (
        <Chip
          key={list}
          role="radio"
          title={t(`requests.lists.${list}`)}
          count={list === 'ongoing' ? rowsIn(list).length : 0}
          isSelected={list === shownList}
          onPress={() => navigation.setParams({ status: list })}
        />
      ))}
      <FilterChip
        title={t('fieldNames.type')}
        options={REQUEST_TYPES.map(value => ({
          value,
          title: t(`requests.types.${value}`),
        }))}
        value={type}
        onChange={value => navigation.setParams({ type: value ?? undefined })}
      />
    </>
  );

  return (
    <ListScreen
      title={t('menu.Requests')}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('requests.search'),
      }}
      chips={chips}
      create={{
        title: t('requests.request'),
        label: t('requests.new'),
        onPress: () => navigation.navigate('RequestForm'),
      }}
      header={isLead(me) && <CoverCard />}
      listKey={shownList}
      items={rowsIn(shownList)}
      isFiltered={Boolean(type)}
      renderCard={row => <RequestItem {...row} onPress={() => open(row)} />}
      columns={columns}
      onOpen={open}
      empty={{
        icon: 'message-alert-outline',
        message: t(`requests.none.${shownList}`),
        hint: t('requests.noneHint'),
      }}
      footer={
        shownList === 'ongoing' ? null : (
          <OlderHistory entities={['requests']} />
        )
      }
    />
  );
};
