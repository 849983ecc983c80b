export default {
  requests: {
    types: {
      complaint: 'Queja de cliente',
    },
  },
  fieldNames: {
    complainant: 'Quién se quejó',
    dueOn: 'Corregir antes del',
    needsAction: 'Requiere acción',
    handled: 'Atendido',
  },
  fieldErrors: {
    not_an_incident: 'Solo una incidencia o una queja puede tener un repaso.',
  },
  notices: {
    intervention: {
      actionNeeded: {
        title: 'Un informe requiere acción',
        body: '{{person}} ha informado de un problema.',
      },
      actionNeededAtSite: {
        title: 'Un informe requiere acción',
        body: '{{person}} · {{site}}',
      },
    },
  },
};
