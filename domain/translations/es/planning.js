export default {
  fieldErrors: {
    end_not_after_start: 'El fin debe ser posterior al inicio.',
    shift_too_long: 'Un turno de noche dura menos de 24 horas.',
    before_first_day: 'El último día no puede ser anterior al primero.',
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
    },
  },
};
