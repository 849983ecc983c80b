export default {
  refusals: {
    intervention_done: 'Este servicio ya está terminado.',
    intervention_cancelled: 'Este servicio se ha cancelado.',
    intervention_moved: 'El estado del servicio no lo permite.',
  },
  fieldErrors: {
    work_begun: 'No se puede cambiar una vez iniciado el trabajo.',
    too_early: 'Faltan más de 24 horas para la visita.',
    before_start: 'El fin no puede ser anterior al inicio.',
    in_future: 'Esta hora aún no ha llegado.',
    over_a_day: 'Un registro dura 24 horas como máximo.',
  },
  notices: {
    intervention: {
      given: {
        title: 'Nuevo servicio puntual',
        body: '{{site}} · para el {{day}}',
      },
      withdrawn: {
        title: 'Se le ha retirado de un servicio',
        body: '{{site}} · {{day}}',
      },
      cancelled: {
        title: 'Servicio cancelado',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      flagged: {
        title: 'Horas por revisar',
        body: '{{person}} · {{site}} · {{day}}',
      },
      pausedByLead: {
        title: 'Se ha pausado su tiempo',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      resumedByLead: {
        title: 'Se ha reanudado su tiempo',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      stoppedByLead: {
        title: 'Se ha detenido su tiempo',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      offCrew: {
        title: 'Trabajo de una persona que ya no está asignada',
        body: '{{person}} · {{site}} · {{day}}',
      },
      corrected: {
        title: 'Se han corregido sus horas',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      several: {
        title: 'Sus servicios han cambiado',
        body: '{{count}} servicios son nuevos o han cambiado.',
      },
      reworkDone: {
        title: 'Repaso terminado',
        body: '{{person}} · {{site}}',
      },
      changed: {
        title: 'Servicio modificado',
        body: '{{site}} · {{day}}',
      },
    },
  },
  interventions: {
    statuses: {
      planned: 'Planificado',
      in_progress: 'En curso',
      paused: 'En pausa',
      done: 'Terminado',
      cancelled: 'Cancelado',
    },
    steps: {
      start: 'Iniciar servicio',
      pause: 'Pausar',
      resume: 'Reanudar',
      complete: 'Terminar',
      finish: 'Cerrar mi tiempo',
      stopClocks: 'Detener los relojes en marcha',
    },
    taken: {
      stopClocks: 'Relojes detenidos',
      start: 'Servicio iniciado',
      pause: 'Pausa registrada',
      resume: 'Servicio reanudado',
      complete: 'Servicio terminado',
      finish: 'Su tiempo queda registrado',
    },
    confirmations: {
      start: {
        title: '¿Iniciar en nombre de los agentes?',
        confirm: 'Sí, iniciar',
      },
      pause: { title: '¿Pausar el tiempo del equipo?', confirm: 'Sí, pausar' },
      complete: { title: '¿Terminar este servicio?', confirm: 'Sí, terminar' },
      finish: { title: '¿Cerrar su tiempo ahora?', confirm: 'Sí, cerrar' },
      stopClocks: {
        title: '¿Detener los relojes en marcha?',
        confirm: 'Sí, detener',
      },
    },
    pausesClocks:
      'El tiempo de {{names}} se pausa y se marca para revisar. Se avisa al equipo.',
    replacesLeadStop:
      'Otra persona detuvo su tiempo. Contará hasta ahora: confirme solo si siguió trabajando.',
    leadInterruptions: {
      pause:
        '{{name}} pausó su tiempo ({{when}}). Reanude cuando vuelva al trabajo.',
      stop: '{{name}} detuvo su tiempo ({{when}}). Si sigue trabajando, cierre su tiempo al salir.',
    },
    lateStartHint:
      'Este servicio está cerrado, pero aún puede registrar su tiempo.',
    noOwnTime: 'No ha registrado tiempo',
    countedElsewhere: 'Ya contado en otro trabajo a la misma hora: {{time}}.',
    acceptedBy: 'Aceptado por {{name}} ({{when}})',
    startForCrewHint:
      'Cambia el estado, pero no registra tiempo: cada agente inicia el suyo. Un trabajo iniciado ya no se puede replanificar.',
    unticked_one: '{{count}} tarea sin marcar.',
    unticked_other: '{{count}} tareas sin marcar.',
    allTicked: 'Todas las tareas están marcadas.',
    othersGoOn:
      'Aún trabajando: {{names}}. Cada persona cierra su propio tiempo.',
    stopsClocks: 'El tiempo de {{names}} se detendrá y quedará por revisar.',
    handover: {
      title: 'Su tiempo corre en otro servicio',
      pause: 'Pausarlo y iniciar aquí',
      complete: 'Terminarlo y iniciar aquí',
      finish: 'Cerrar mi tiempo y iniciar aquí',
    },
    intervention: 'Servicio',
    counts: {
      in_progress: '{{total}} en curso',
      paused: '{{total}} en pausa',
      planned: '{{total}} por hacer',
    },
    open: 'Abiertos',
    search: 'Centro, agente o descripción',
    none: 'Aún no hay servicios',
    noneOpen: 'No hay nada abierto',
    noneHint:
      'Las visitas aparecen aquí al iniciarlas. Para un imprevisto, añada un servicio puntual.',
    adHoc: 'Servicio puntual',
    new: 'Nuevo servicio puntual',
    edit: 'Editar servicio',
    saved: 'Servicio guardado',
    startNow: 'Iniciar ahora',
    myself: 'Yo',
    descriptionHint: '¿Qué hay que hacer?',
    dueDate: 'Fecha límite',
    due: 'Plazo: {{day}}',
    overdue: 'Atrasado',
    olderOffline: 'Los tiempos e informes antiguos necesitan conexión.',
    cancelledFor: 'Cancelado: {{reason}}',
    finishHint:
      'Este servicio está cerrado, pero su tiempo sigue abierto. Ciérrelo al salir.',
    cancel: 'Cancelar servicio',
    cancelQuestion: '¿Por qué se cancela?',
    reasons: {
      noAccess: 'Sin acceso al centro',
      siteClosed: 'Centro cerrado',
      clientAsked: 'A petición del cliente',
      noEquipment: 'Falta equipamiento',
    },
    openVisit: 'Ver la asignación',
    checkWork: 'Nuevo control de calidad',
    rework: 'Repaso tras un control de calidad',
    tasksDone: '{{done}} de {{total}}',
    notTicked: 'Sin marcar',
    timeline: 'Cronología',
    events: {
      created: 'Creado',
      start: 'Iniciado',
      pause: 'Pausa',
      resume: 'Reanudado',
      stop: 'Tiempo cerrado',
      done: 'Terminado',
      cancelled: 'Cancelado',
    },
    addReport: 'Añadir informe',
    crewTime: 'Tiempo por persona',
    formTitle: 'Servicio puntual',
  },
  fieldNames: {
    doneTasks: 'Tareas',
  },
};
