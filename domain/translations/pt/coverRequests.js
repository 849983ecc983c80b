export default {
  refusals: {
    already_covered: 'Estas visitas já não estão por cobrir.',
    cover_answered:
      'Já respondeu. Ligue ao seu supervisor para alterar a resposta.',
  },
  notices: {
    assignment: {
      coverAsked: {
        title: 'Pode substituir?',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} visitas. A primeira: {{site}}, {{day}}, {{start}}–{{end}}',
      },
      coverAccepted: {
        title: '{{person}} aceita substituir',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other: '{{count}} visitas. A primeira: {{site}}, {{day}}',
      },
      coverDeclined: {
        title: '{{person}} não pode substituir',
        body_one: 'De novo a substituir: {{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} visitas de novo por cobrir. A primeira: {{site}}, {{day}}',
      },
    },
  },
  sync: {
    entities: {
      'cover-requests': 'Substituição',
    },
  },
  coverRequests: {
    title: 'Pedidos de substituição',
    accept: 'Sim, eu vou',
    decline: 'Não posso',
    statuses: {
      asked: 'Pedido, sem resposta',
      accepted: 'Aceite',
      declined: 'Recusado',
    },
    answered: {
      accepted: 'Aceitou',
      declined: 'Recusou',
    },
    overlapping: 'Algumas destas visitas sobrepõem-se',
    lastingHint:
      'Para uma mudança duradoura, passe as suas séries a outra pessoa.',
  },
  fieldNames: {
    absenteeId: 'No lugar de',
    visits: 'Visitas',
  },
};
