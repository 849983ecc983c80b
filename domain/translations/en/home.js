export default {
  home: {
    goodMorning: 'Good morning',
    goodAfternoon: 'Good afternoon',
    goodEvening: 'Good evening',
    openMenu: 'Open the menu',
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
