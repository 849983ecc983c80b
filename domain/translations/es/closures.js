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
  admin: {
    groups: {
      calendar: 'Calendario',
    },
    closures: {
      title: 'Cierres',
      summary: 'Días en que un centro está cerrado',
    },
    holidays: {
      title: 'Días festivos',
      summary: 'La lista y los centros que cierran',
    },
  },
  fieldNames: {
    siteIds: 'Centros',
    closedOnHolidays: 'Cerrado los días festivos',
  },
  errorsByField: {
    siteIds: {
      required: 'Elija al menos un centro.',
    },
  },
  closures: {
    new: 'Nuevo cierre',
    save: 'Guardar el cierre',
    saved: 'Cierre guardado',
    none: 'No hay cierres previstos',
    hint: 'En un día de cierre no se hacen las visitas semanales, y las mensuales esperan otra fecha.',
    past: 'Anteriores',
    siteCount_one: '{{count}} centro',
    siteCount_other: '{{count}} centros',
    reasons: {
      annual: 'Cierre anual',
      works: 'Obras',
      school: 'Vacaciones escolares',
    },
    effects: {
      closed_one: 'No se hará {{count}} visita semanal.',
      closed_other: 'No se harán {{count}} visitas semanales.',
      to_reschedule_one: 'Habrá que reprogramar {{count}} visita mensual.',
      to_reschedule_other: 'Habrá que reprogramar {{count}} visitas mensuales.',
      standing_one:
        '{{count}} visita puntual o movida sigue prevista en estos días.',
      standing_other:
        '{{count}} visitas puntuales o movidas siguen previstas en estos días.',
    },
    delete: 'Eliminar',
    deleted: 'Eliminado',
    deleteQuestion: '¿Eliminar este cierre?',
    deleteHint:
      'Sus visitas vuelven. Las pasadas que nadie hizo cuentan como no realizadas.',
    closedOn: 'El centro está cerrado el {{day}} ({{reason}}).',
    visitClosed: 'El centro está cerrado ({{reason}}), así que no hay visita.',
    visitOwed:
      'El centro está cerrado ({{reason}}). Esta visita necesita otra fecha.',
    visitStands:
      'El centro está cerrado este día ({{reason}}), pero esta visita se mantiene.',
    reschedule: 'Elegir otra fecha',
    archiveHint:
      'Desactive para archivar. Sus series terminan y ya no se ofrece en los formularios. Su historial y sus visitas puntuales se conservan.',
    archiveWarning_one:
      'Al archivar, hoy termina {{count}} serie en este centro.',
    archiveWarning_other:
      'Al archivar, hoy terminan {{count}} series en este centro.',
    archiveEndsTerms: 'Sus condiciones terminarán el {{day}}.',
  },
  holidays: {
    new: 'Nuevo día festivo',
    none: 'No hay próximos festivos en la lista',
    add: 'Añadir',
    addCount_one: 'Añadir {{count}} festivo',
    addCount_other: 'Añadir {{count}} festivos',
    fill: 'Rellenar por país',
    fillHint: 'Elija un país para añadir un año de festivos.',
    country: 'País',
    region: 'Región',
    wholeCountry: 'Todo el país',
    year: 'Año',
    listed: 'En la lista',
    credit: 'Fechas del proyecto date-holidays, CC BY-SA 3.0',
    closingSites: 'Centros que cierran',
    closingCount: '{{closing}} de {{total}}. Los demás trabajan los festivos.',
    deleteQuestion: '¿Eliminar este día festivo?',
    deleteHint: 'Pasa a ser un día normal, para las visitas y para las horas.',
  },
};
