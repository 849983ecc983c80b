export default {
  refusals: {
    intervention_done: 'Este servicio ya está terminado.',
    intervention_cancelled: 'Este servicio se ha cancelado.',
    intervention_moved: 'El estado del servicio no lo permite.',
  },
  fieldErrors: {
    not_a_visit_day: 'La asignación no tiene visita ese día.',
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
};
