export default {
  refusals: {
    already_covered: 'Estas visitas ya no están por cubrir.',
    cover_answered: 'Ya ha respondido. Llame a su supervisor para cambiarlo.',
  },
  notices: {
    assignment: {
      coverAsked: {
        title: '¿Puede cubrir?',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} visitas. La primera: {{site}}, {{day}}, {{start}}–{{end}}',
      },
      coverAccepted: {
        title: '{{person}} acepta cubrir',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other: '{{count}} visitas. La primera: {{site}}, {{day}}',
      },
      coverDeclined: {
        title: '{{person}} no puede cubrir',
        body_one: 'De nuevo por cubrir: {{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} visitas de nuevo por cubrir. La primera: {{site}}, {{day}}',
      },
    },
  },
  sync: {
    entities: {
      'cover-requests': 'Sustitución',
    },
  },
  coverRequests: {
    title: 'Solicitudes de sustitución',
    accept: 'Sí, voy',
    decline: 'No puedo',
    statuses: {
      asked: 'Preguntado, sin respuesta',
      accepted: 'Aceptado',
      declined: 'Rechazado',
    },
    answered: {
      accepted: 'Ha aceptado',
      declined: 'Ha rechazado',
    },
    overlapping: 'Algunas de estas visitas se solapan',
    lastingHint: 'Para un cambio duradero, pase sus series a otra persona.',
  },
  fieldNames: {
    absenteeId: 'En lugar de',
    visits: 'Visitas',
  },
};
