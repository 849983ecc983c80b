import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup } from '../../../Hooks/useRecords.js';
import { ORDER_LOOKS } from '../Controls/OrderStatus.js';

export const OrderTimeline = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const getUser = useLookup('users');
  const { status, rejectReason, decidedAt, deliveredAt } = order;

  const step = (id, userId, at, look) => ({
    id,
    title: t(`orders.statuses.${id}`),
    detail: getUser(userId)?.displayName,
    time: format.dayAndTime(at),
    ...ORDER_LOOKS[id],
    ...look,
  });

  const entries = [
    step('pending', order.requesterId, order.createdAt, {
      title: t('orders.ordered'),
      icon: 'cart-outline',
      tone: 'brand',
    }),
    decidedAt &&
      step(rejectReason ? 'rejected' : 'approved', order.decidedBy, decidedAt, {
        text: rejectReason,
      }),
    deliveredAt && step('delivered', order.deliveredBy, deliveredAt),
    !deliveredAt &&
      !rejectReason && {
        id: 'next',
        icon: 'dots-horizontal',
        tone: 'muted',
        detail: t(`orders.steps.${status}`),
      },
  ];

  return (
    <Section icon="timeline-clock-outline" title={t('orders.timeline')}>
      <Timeline entries={entries.filter(Boolean)} />
    </Section>
  );
};
