export default {
  refusals: {
    intervention_done: 'Este servicio ya está terminado.',
    intervention_cancelled: 'Este servicio se ha cancelado.',
    intervention_moved: 'El estado del servicio no lo permite.',
  },
  fieldErrors: {
    work_begun: 'No se puede cambiar una vez iniciado el trabajo.',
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
      corrected: {
        title: 'Se han corregido sus horas',
        body: '{{site}} · {{day}} · por {{person}}',
      },
      several: {
        title: 'Sus servicios han cambiado',
        body: '{{count}} servicios son nuevos o han cambiado.',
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
    },
    taken: {
      start: 'Servicio iniciado',
      pause: 'Pausa registrada',
      resume: 'Servicio reanudado',
      complete: 'Servicio terminado',
      finish: 'Su tiempo queda registrado',
    },
    completeQuestion: '¿Terminar este servicio?',
    completeConfirm: 'Sí, terminar',
    unticked_one: '{{count}} tarea sin marcar:',
    unticked_other: '{{count}} tareas sin marcar:',
    allTicked: 'Todas las tareas están marcadas.',
    othersGoOn:
      'Aún trabajando: {{names}}. Cada persona cierra su propio tiempo.',
    stopsClocks: 'El tiempo de {{names}} se detendrá y quedará por revisar.',
    handover: {
      title: 'Su tiempo corre en otro servicio',
      pause: 'Pausarlo y empezar aquí',
      complete: 'Terminarlo y empezar aquí',
      finish: 'Cerrar mi tiempo y empezar aquí',
    },
  },
};
