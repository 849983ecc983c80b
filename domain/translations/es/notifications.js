export default {
  notifications: {
    all: 'Todas',
    isUnread: 'Sin leer',
    markAllRead: 'Marcar todo como leído',
    markedRead: 'Marcadas como leídas',
    none: 'No hay notificaciones',
    noneHere: 'Nada en esta categoría',
    noneHint:
      'Aquí verá las novedades de su agenda, sus pedidos y sus solicitudes.',
  },
};
