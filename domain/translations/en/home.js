export default {
  home: {
    nothingPlanned:
      'Nothing is planned for you yet: your visits will appear here.',
    pinned: 'Pinned',
    pin: 'Pin {{title}}',
    unpin: 'Unpin {{title}}',
    shortcuts: 'Shortcuts',
    customise: 'Customise Home',
    widgets: {
      assignments: 'Today’s assignments',
      interventions: 'Open interventions',
      orders: 'Pending orders',
      requests: 'Open requests',
      quality: 'Latest quality scores',
      appointments: 'Upcoming appointments',
    },
  },
};
