export default {
  fieldErrors: {
    holiday_exists: 'Este dia já é feriado.',
  },
  notices: {
    assignment: {
      siteClosed: {
        title: 'Local fechado',
        body_one: 'Não há visita em {{site}}: {{day}}.',
        body_other:
          '{{count}} das suas visitas não se realizam. A primeira: {{site}}, {{day}}.',
      },
      siteReopened: {
        title: 'Local reaberto',
        body_one: 'A sua visita em {{site}} foi reposta: {{day}}.',
        body_other:
          '{{count}} das suas visitas foram repostas. A primeira: {{site}}, {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      closures: 'Encerramento',
      holidays: 'Feriado',
    },
  },
};
