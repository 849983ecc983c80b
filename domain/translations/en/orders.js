export default {
  notices: {
    order: {
      new: {
        title: 'New order',
        body: '{{person}} asks for supplies for {{site}}.',
      },
      approved: {
        title: 'Order approved',
        body: '{{person}} approved your order for {{site}}.',
      },
      rejected: {
        title: 'Order rejected',
        body: '{{person}} rejected your order for {{site}}.',
      },
      delivered: {
        title: 'Order delivered',
        body: 'Your order for {{site}} was delivered.',
      },
      several: {
        title: 'Orders delivered',
        body: '{{count}} of your orders were delivered.',
      },
    },
  },
  refusals: {
    order_approved: 'This order has already been approved.',
    order_rejected: 'This order has already been rejected.',
    order_delivered: 'This order has already been delivered.',
  },
  fieldErrors: {
    skipped_step: 'The status moves one step at a time.',
    item_twice: 'List each item only once.',
  },
};
