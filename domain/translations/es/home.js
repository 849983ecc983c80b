export default {
  home: {
    goodMorning: 'Buenos días',
    goodAfternoon: 'Buenas tardes',
    goodEvening: 'Buenas noches',
    openMenu: 'Abrir el menú',
    pinned: 'Fijados',
    pin: 'Fijar {{title}}',
    unpin: 'Dejar de fijar {{title}}',
    shortcuts: 'Accesos directos',
    customise: 'Personalizar el inicio',
    widgets: {
      assignments: 'Asignaciones de hoy',
      interventions: 'Servicios abiertos',
      orders: 'Pedidos pendientes',
      requests: 'Solicitudes abiertas',
      quality: 'Últimas notas de calidad',
      appointments: 'Próximas citas',
    },
  },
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
