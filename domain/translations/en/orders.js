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
  fieldNames: {
    lines: 'Items',
    rejectReason: 'Reason',
  },
  errorsByField: {
    lines: {
      required: 'Add at least one item.',
      invalid: 'Correct the quantities marked in red.',
      out_of_range: 'Correct the quantities marked in red.',
    },
    qty: {
      invalid: 'Use a whole number from 1 to 999, or leave it empty.',
    },
    rejectReason: {
      required: 'Give a reason. The requester will see it.',
    },
  },
  orders: {
    order: 'Order',
    new: 'New order',
    send: 'Send order',
    saved: 'Order saved',
    search: 'Search orders',
    searchCatalogue: 'Search the catalogue',
    statuses: {
      pending: 'Pending',
      approved: 'Approved',
      delivered: 'Delivered',
      rejected: 'Rejected',
    },
    lists: {
      pending: 'Pending',
      approved: 'Approved',
      delivered: 'Delivered',
      rejected: 'Rejected',
    },
    none: {
      pending: 'No pending orders',
      approved: 'No orders await delivery',
      delivered: 'No recent deliveries',
      rejected: 'No rejected orders',
    },
    noneHint:
      'Running low on site? Order from the catalogue, even without signal.',
    approve: 'Approve',
    reject: 'Reject',
    rejectOrder: 'Reject order',
    whyReject: 'Why reject this order?',
    reasons: {
      onSite: 'Already on site',
      twice: 'Ordered twice',
      tooMany: 'Too many',
    },
    deliver: 'Mark delivered',
    deliverCount_one: 'Mark {{count}} order delivered',
    deliverCount_other: 'Mark {{count}} orders delivered',
    done: {
      approved: 'Order approved',
      rejected: 'Order rejected',
      delivered_one: '{{count}} order delivered',
      delivered_other: '{{count}} orders delivered',
    },
    steps: {
      pending: 'Waiting for a decision',
      approved: 'Waiting for delivery',
      delivered: 'Moved to Delivered',
    },
    ordered: 'Ordered',
    timeline: 'Timeline',
    select: 'Select',
    pickingList: 'Picking list',
    count_one: '{{count}} order',
    count_other: '{{count}} orders',
    items_one: '{{count}} item',
    items_other: '{{count}} items',
    moreItems_one: '{{count}} more item',
    moreItems_other: '{{count}} more items',
    repeatLast: 'Repeat last order',
    again: 'Order again',
    someLeftOut: 'Items that are no longer in the catalogue were left out.',
    noSuchItem: 'No item has this name. You can ask for it in the note.',
    emptyCatalogue: 'The catalogue is empty. A manager fills it in Admin.',
    noteHint: 'Where to leave it, or by when you need it',
    more: 'One more: {{name}}',
    fewer: 'One fewer: {{name}}',
    quantityOf: 'Quantity: {{name}}',
    delete: 'Delete order',
    deleteTitle: 'Delete this order?',
    deleteMessage:
      'It will be removed for everyone, and nothing will be delivered.',
    deleteConfirm: 'Delete',
    deleted: 'Order deleted',
  },
};
