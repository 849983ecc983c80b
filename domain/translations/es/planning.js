export default {
  fieldErrors: {
    end_not_after_start: 'El fin debe ser posterior al inicio.',
    shift_too_long: 'Un turno de noche dura menos de 24 horas.',
    before_first_day: 'El último día no puede ser anterior al primero.',
    series_only: 'Esto solo cambia con «Este día y los siguientes».',
    one_day_only: 'Para mover las visitas siguientes, cambie sus días.',
    day_is_past: 'Elija hoy o un día posterior.',
    no_visit: 'No hay ninguna visita prevista ese día.',
  },
  notices: {
    assignment: {
      new: {
        title: 'Nueva asignación',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      several: {
        title: 'Su planificación ha cambiado',
        body: '{{count}} asignaciones son nuevas o han cambiado.',
      },
      changed: {
        title: 'Asignación modificada',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      changedFrom: {
        title: 'Asignación modificada',
        body: '{{site}} · desde el {{day}}, {{start}}–{{end}}',
      },
      removed: {
        title: 'Se le ha retirado una visita',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      removedFrom: {
        title: 'Se le ha retirado una asignación',
        body: '{{site}} · desde el {{day}}, {{start}}–{{end}}',
      },
      cancelled: {
        title: 'Visita cancelada',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      cancelledFrom: {
        title: 'Asignación cancelada',
        body: '{{site}} · desde el {{day}}, {{start}}–{{end}}',
      },
      noStart: {
        title: 'Sin inicio recibido',
        body: '{{person}} · {{site}} · {{day}}, {{start}}',
      },
    },
  },
  refusals: {
    visit_started: 'Esta visita ya ha empezado y no se puede modificar.',
    visit_past: 'Este día ya ha pasado y no se puede modificar.',
  },
  planning: {
    instructions: 'Instrucciones del centro',
  },
};
