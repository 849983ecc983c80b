import { isLead } from '@tidyround/domain/people/roles';
import {
  REQUEST_TYPES,
  isUnresolved,
} from '@tidyround/domain/requests/requests';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../../Controls/Chips.js';
import {
  FilterChip,
  RecordFilter,
  bindFilter,
} from '../../Controls/Lists/FilterChip.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import {
  CardColumn,
  CardColumns,
} from '../../Controls/RecordPage/CardColumns.js';
import { RecordName } from '../../Controls/RecordName.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useAll, useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useSearch } from '../../Hooks/useSearch.js';
import { NewComplaintCard } from '../Complaints/NewComplaintCard.js';
import { RequestStatus } from './Controls/RequestStatus.js';
import { CoverCard } from './Cover/CoverCard.js';
import { RequestItem, RequestSummary } from './Items/RequestItem.js';
import { selectRequestSearchTexts, selectRequests } from './selectors.js';

const LISTS = ['ongoing', 'resolved', 'closed'];

const LEAD_FILTER_TYPES = [...REQUEST_TYPES, 'complaint'];

const getListName = request =>
  isUnresolved(request) ? 'ongoing' : request.status;

export const RequestsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const sites = useAll('sites');
  const { type, siteId, status } = route.params ?? {};
  const shownList = LISTS.includes(status) ? status : 'ongoing';
  const [query, setQuery] = useState('');
  const requests = useSearch(
    useRecordSelector(selectRequests, { type, siteId }),
    selectRequestSearchTexts,
    query,
  );
  const filterByList = listName =>
    requests.filter(request => getListName(request) === listName);
  const open = ({ id }) => navigation.navigate('Request', { id });

  const columns = [
    {
      title: t('fieldNames.subject'),
      flex: 2.4,
      render: request => <RequestSummary request={request} />,
    },
    {
      title: t('requests.author'),
      render: ({ authorId }) => <RecordName entity="users" id={authorId} />,
    },
    {
      title: t('fieldNames.date'),
      render: request => capitalise(format.dayAndTime(request.createdAt)),
    },
    {
      title: t('fieldNames.assigneeId'),
      render: ({ assigneeId }) => (
        <RecordName entity="users" id={assigneeId} fallback="–" />
      ),
    },
    {
      title: t('fieldNames.status'),
      width: 184,
      render: request => <RequestStatus request={request} />,
    },
  ];

  const chips = (
    <>
      {LISTS.map(list => (
        <Chip
          key={list}
          role="radio"
          title={t(`requests.lists.${list}`)}
          count={list === 'ongoing' ? filterByList(list).length : 0}
          isSelected={list === shownList}
          onPress={() => navigation.setParams({ status: list })}
        />
      ))}
      <FilterChip
        title={t('fieldNames.type')}
        options={(isLead(me) ? LEAD_FILTER_TYPES : REQUEST_TYPES).map(
          value => ({
            value,
            title: t(`requests.types.${value}`),
          }),
        )}
        {...bindFilter('type', route.params, navigation.setParams)}
      />
      {isLead(me) && (
        <RecordFilter
          title={t('fieldNames.siteId')}
          records={sites}
          {...bindFilter('siteId', route.params, navigation.setParams)}
        />
      )}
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
      header={
        isLead(me) && (
          <CardColumns>
            <CardColumn>
              <CoverCard />
            </CardColumn>
            <CardColumn>
              <NewComplaintCard />
            </CardColumn>
          </CardColumns>
        )
      }
      listKey={shownList}
      items={filterByList(shownList)}
      isFiltered={Boolean(type || siteId)}
      renderCard={({ id }) => <RequestItem id={id} />}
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
