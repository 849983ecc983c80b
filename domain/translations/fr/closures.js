export default {
  fieldErrors: {
    holiday_exists: 'Ce jour est déjà férié.',
  },
  notices: {
    assignment: {
      siteClosed: {
        title: 'Site fermé',
        body_one: 'Pas de passage à {{site}} le {{day}}.',
        body_other:
          '{{count}} de vos passages n’auront pas lieu. Le premier : {{site}}, {{day}}.',
      },
      siteReopened: {
        title: 'Site rouvert',
        body_one: 'Votre passage à {{site}} le {{day}} est rétabli.',
        body_other:
          '{{count}} de vos passages sont rétablis. Le premier : {{site}}, {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      closures: 'Fermeture',
      holidays: 'Jour férié',
    },
  },
};
