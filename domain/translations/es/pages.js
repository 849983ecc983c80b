export default {
  menu: {
    Sites: 'Centros',
    People: 'Personal',
  },
  dateStyles: {
    monthName: 'MMMM',
  },
  pages: {
    tabs: {
      overview: 'Resumen',
      history: 'Historial',
      instructions: 'Instrucciones',
      setup: 'Ajustes',
      account: 'Ficha',
    },
    visitsIn: 'Visitas en {{month}}',
    lastCheck: 'Último control',
    noChecks: 'Ningún control reciente',
    schedule: 'Horario',
    noSchedule: 'No hay nada previsto aquí. Añada una asignación para empezar.',
    perWeek: '{{time}} por semana',
    crew: 'Agentes del centro',
    editInstructions: 'Editar las instrucciones',
    noInstructions: 'Aún no hay instrucciones.',
    workedOf: 'Trabajado, de {{time}} en el plan',
    absence: 'Ausencia',
    absences: 'Ausencias',
    noAbsences: 'Ninguna ausencia reciente ni prevista.',
    appointment: 'Cita',
    noAppointments: 'Ninguna cita reciente ni prevista.',
    otherTeam:
      'Esta persona no está en sus equipos. Solo sus responsables ven su semana.',
    search: 'Buscar personas, centros y clientes',
    searchHint:
      'Escriba un nombre, un cliente, una dirección o un número de empleado.',
  },
};
