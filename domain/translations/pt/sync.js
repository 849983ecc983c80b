export default {
  sync: {
    states: {
      waiting: 'A aguardar envio',
      failed: 'Não enviado',
      changed: 'Alterado noutro lado',
      replaced: 'Substituiu uma alteração',
      synced: 'Sincronizado',
    },
    offline: 'Sem ligação',
    waitingCount_one: '{{count}} alteração por enviar',
    waitingCount_other: '{{count}} alterações por enviar',
    notSentCount_one: '{{count}} alteração não enviada',
    notSentCount_other: '{{count}} alterações não enviadas',
  },
};
