export default {
  sync: {
    states: {
      waiting: 'En attente d’envoi',
      failed: 'Non envoyé',
      changed: 'Modifié ailleurs',
      replaced: 'Modification remplacée',
      synced: 'Synchronisé',
    },
    offline: 'Hors ligne',
    waitingCount_one: '{{count}} modification en attente',
    waitingCount_other: '{{count}} modifications en attente',
    notSentCount_one: '{{count}} modification non envoyée',
    notSentCount_other: '{{count}} modifications non envoyées',
  },
};
