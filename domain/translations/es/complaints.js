export default {
  requests: {
    types: {
      complaint: 'Reclamación de cliente',
    },
  },
  fieldNames: {
    complainant: 'Quién reclamó',
    dueOn: 'Corregir antes del',
    needsAction: 'Requiere acción',
    handled: 'Atendido',
  },
  fieldErrors: {
    not_an_incident:
      'Solo una incidencia o una reclamación puede tener un repaso.',
    not_startable:
      'Solo puede cancelar una visita mientras pueda iniciarla. Consulte a su supervisor.',
    photo_or_reason:
      'Haga una foto del resultado o indique abajo por qué no la hay.',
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
  complaints: {
    complaint: 'Reclamación',
    complaints: 'Reclamaciones',
    new: 'Nueva reclamación',
    log: 'Registrar una reclamación de cliente',
    fromIncident: 'Convertir en reclamación de cliente',
    logHint: 'Fije una fecha, planifique el repaso y demuestre el resultado',
    complainantHint: 'Un nombre o un cargo',
    save: 'Guardar reclamación',
    saved: 'Reclamación guardada',
    resolved: 'Reclamación resuelta',
    close: 'Cerrar reclamación',
    from: 'De: {{name}}',
    previousText: 'Texto anterior: {{text}}',
    overdue: 'Atrasada',
    overdueTitle: 'Reclamaciones atrasadas',
    overdueCount_one: '{{count}} con retraso',
    overdueCount_other: '{{count}} con retraso',
    open: 'Reclamaciones abiertas',
    fixedIn: 'Corregida en {{duration}}',
    lastFixedIn: 'La última se corrigió en {{duration}}',
    shareProof: 'Compartir la prueba',
    shareQuestion: '¿Mostrar esto al cliente?',
    shareHint:
      'El cliente verá la reclamación, su repaso y las fotos que deje activadas. Los comentarios y los nombres de los agentes siguen siendo privados.',
  },
  rework: {
    complete: 'Terminar el repaso',
    photoHint:
      'Haga una foto del resultado para mostrar que el problema está resuelto.',
    reason: '¿Sin foto? Indique por qué',
    reportTitle: 'Tras el repaso',
    saved: 'Repaso guardado',
    beforeAndAfter: 'Antes y después',
    before: 'Antes',
    after: 'Después',
    noPhoto: 'Sin foto',
  },
  reportActions: {
    hint: 'Se avisa a su supervisor',
    count_one: '{{count}} informe requiere acción',
    count_other: '{{count}} informes requieren acción',
    waiting: 'Requiere acción y aún no se ha atendido.',
    handle: 'Marcar como atendido',
    reopen: 'Reabrir',
    cannotGetIn: 'No puedo entrar',
    cancelVisit: 'Cancelar también esta visita',
    cancelVisitHint: 'No se registra tiempo. El título es el motivo.',
  },
};
