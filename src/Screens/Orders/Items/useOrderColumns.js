import { isLead } from '@tidyround/domain/people/roles';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../Controls/Layout.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, dotted } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { OrderStatus } from '../Controls/OrderStatus.js';

export const useOrderColumns = renderButtons => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();

  return [
    {
      title: t('fieldNames.siteId'),
      render: ({ order, site, requester }) => (
        <Column fill>
          <Text variant="label">{site}</Text>
          <Text variant="secondary">
            {dotted(requester, format.dayAndTime(order.createdAt))}
          </Text>
        </Column>
      ),
    },
    {
      title: t('fieldNames.lines'),
      flex: 1.6,
      render: ({ order }) =>
        order.lines.map(({ qty, name }) => `${qty} × ${name}`).join(', '),
    },
    {
      title: t('fieldNames.status'),
      width: 160,
      render: ({ id, order }) => (
        <>
          <OrderStatus order={order} />
          <SyncMark id={id} />
        </>
      ),
    },
    isLead(me) && { width: 290, hasButtons: true, render: renderButtons },
  ].filter(Boolean);
};
