export default {
  sync: {
    states: {
      waiting: 'Pendiente de envío',
      failed: 'No enviado',
      changed: 'Cambiado en otro lugar',
      replaced: 'Sustituyó un cambio',
      synced: 'Sincronizado',
    },
    offline: 'Sin conexión',
    waitingCount_one: '{{count}} cambio pendiente',
    waitingCount_other: '{{count}} cambios pendientes',
    notSentCount_one: '{{count}} cambio no enviado',
    notSentCount_other: '{{count}} cambios no enviados',
  },
};
