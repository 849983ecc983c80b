import { matcherFor } from '@tidyround/domain/text/search';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { useMemo } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';

const LEFT_AT = { pending: 'decidedAt', approved: 'deliveredAt' };

/**
 * The `rows` of one status, and `countOf` any. An order that the user has just
 * moved on keeps its place, or a double tap would land on the next one's button.
 */
export const useOrderRows = ({ status, siteId, query }) => {
  const records = useRecords();
  const myId = useMe().id;
  const { now } = useUserSession();

  const isListed = useMemo(() => {
    const openedAt = now();
    return order =>
      order.status === status ||
      (order.updatedBy === myId && order[LEFT_AT[status]] > openedAt);
  }, [now, status, myId]);

  return useMemo(() => {
    const matches = matcherFor(query);
    const found = records
      .all('orders')
      .filter(order => !siteId || order.siteId === siteId)
      .map(order => ({
        id: order.id,
        createdAt: order.createdAt,
        order,
        site: records.get('sites', order.siteId)?.name,
        requester: records.get('users', order.requesterId)?.displayName,
      }))
      .filter(({ order: { note, lines }, site, requester }) =>
        matches(site, requester, note, ...lines.map(({ name }) => name)),
      );
    return {
      rows: newestFirst(found.filter(({ order }) => isListed(order))),
      countOf: wanted =>
        found.filter(({ order }) => order.status === wanted).length,
    };
  }, [records, isListed, siteId, query]);
};
