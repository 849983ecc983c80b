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
    complaint: 'Queja',
    complaints: 'Quejas',
    new: 'Nueva queja',
    log: 'Registrar una queja de cliente',
    fromIncident: 'Convertir en queja de cliente',
    logHint: 'Fije una fecha, planifique el repaso y demuestre el resultado',
    complainantHint: 'Un nombre o un cargo',
    save: 'Guardar queja',
    saved: 'Queja guardada',
    resolved: 'Queja resuelta',
    close: 'Cerrar queja',
    from: 'De: {{name}}',
    overdue: 'Con retraso',
    overdueTitle: 'Quejas con retraso',
    overdueCount_one: '{{count}} con retraso',
    overdueCount_other: '{{count}} con retraso',
    open: 'Quejas abiertas',
    fixedIn: 'Corregida en {{duration}}',
    lastFixedIn: 'La última se corrigió en {{duration}}',
    shareProof: 'Compartir la prueba',
    shareQuestion: '¿Mostrar esto al cliente?',
    shareHint:
      'El cliente verá la queja, su repaso y las fotos que deje activadas. Los comentarios y los nombres de los agentes siguen siendo privados.',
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
