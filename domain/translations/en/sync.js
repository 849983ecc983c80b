export default {
  sync: {
    states: {
      waiting: 'Waiting to sync',
      failed: 'Not sent',
      changed: 'Changed elsewhere',
      replaced: 'Replaced a change',
      synced: 'Synced',
    },
    offline: 'Offline',
    waitingCount_one: '{{count}} change waiting to sync',
    waitingCount_other: '{{count}} changes waiting to sync',
    notSentCount_one: '{{count}} change not sent',
    notSentCount_other: '{{count}} changes not sent',
  },
};
