export default {
  hours: {
    person: 'Persona',
    week: 'Semana',
    views: {
      people: 'Personas',
      sites: 'Centros',
      weeks: 'Semanas',
      visits: 'Visitas',
    },
    columns: {
      staffNumber: 'N.º de empleado',
      startedAt: 'Inicio',
      endedAt: 'Fin',
      plannedMin: 'Previsto (min)',
      workedMin: 'Trabajado (min)',
      differenceMin: 'Diferencia (min)',
      workedHours: 'Trabajado (h)',
      recordedMin: 'Registrado (min)',
      flags: 'Avisos',
      reason: 'Motivo de la corrección',
      by: 'Corregido por',
    },
    flags: {
      off_crew: 'Ya sin asignar',
      cancelled: 'Trabajo cancelado',
      outside_times: 'Iniciado otro día',
      stopped_by_other: 'Detenido por otra persona',
      over_plan: 'Más de 2 h de exceso',
      left_running: 'Reloj sin detener',
    },
  },
  fieldErrors: {
    period_too_long: 'Elija un periodo de un año como máximo.',
  },
};
