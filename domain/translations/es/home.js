export default {
  home: {
    nothingPlanned:
      'Aún no tiene nada planificado: sus visitas aparecerán aquí.',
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
      quality: 'Últimas puntuaciones de calidad',
      appointments: 'Próximas citas',
    },
  },
};
