export default {
  fieldErrors: {
    holiday_exists: 'Este día ya es festivo.',
  },
  notices: {
    assignment: {
      siteClosed: {
        title: 'Centro cerrado',
        body_one: 'No hay visita en {{site}} el {{day}}.',
        body_other:
          'No se harán {{count}} de sus visitas. La primera: {{site}}, {{day}}.',
      },
      siteReopened: {
        title: 'Centro abierto de nuevo',
        body_one: 'Se mantiene su visita en {{site}} el {{day}}.',
        body_other:
          'Se mantienen {{count}} de sus visitas. La primera: {{site}}, {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      closures: 'Cierre',
      holidays: 'Día festivo',
    },
  },
};
