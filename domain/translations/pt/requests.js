export default {
  requests: {
    types: {
      absence: 'Ausência',
      equipment: 'Equipamento',
      incident: 'Incidente',
      other: 'Outro',
    },
  },
  notices: {
    request: {
      new: {
        title: 'Novo pedido',
        body: '{{person}} · $t(requests.types.{{type}})',
      },
      filed: {
        title: 'Pedido feito em seu nome',
        body: '{{person}} fez um pedido em seu nome.',
      },
      markedAbsent: {
        title: 'Ausência registada',
        body: '{{person}} registou a sua ausência.',
      },
      absent: {
        title: 'Ausência na sua equipa',
        body: 'Foi registada uma ausência de {{person}}.',
      },
      in_progress: {
        title: 'Pedido em curso',
        body: '{{person}} está a tratar do seu pedido.',
      },
      resolved: {
        title: 'Pedido resolvido',
        body: '{{person}} resolveu o seu pedido.',
      },
      closed: {
        title: 'Pedido fechado',
        body: '{{person}} fechou o seu pedido.',
      },
      accepted: {
        title: 'Ausência aceite',
        body: '{{person}} aceitou a sua ausência.',
      },
      refused: {
        title: 'Ausência recusada',
        body: '{{person}} recusou a sua ausência.',
      },
      changed: {
        title: 'Pedido alterado',
        body: '{{person}} alterou o seu pedido.',
      },
      comment: {
        title: 'Novo comentário',
        body: '{{person}} comentou um pedido.',
      },
      assigned: {
        title: 'Foi-lhe atribuído um pedido',
        body: '{{person}} pede-lhe que trate de um pedido.',
      },
    },
  },
  fieldErrors: {
    over_a_year: 'Uma ausência dura no máximo um ano.',
    cannot_process: 'Escolha o supervisor desta pessoa ou um gestor.',
  },
};
