export default {
  settings: {
    display: 'Pantalla',
    account: 'Cuenta',
    themes: {
      system: 'Igual que el dispositivo',
      light: 'Claro',
      dark: 'Oscuro',
    },
    widgetsShown: '{{shown}} de {{total}}',
    widgetsHint:
      'Marque lo que muestra el inicio y ordénelo con las flechas. Se aplica a todos sus dispositivos.',
    moveUp: 'Subir: {{title}}',
    moveDown: 'Bajar: {{title}}',
    restoreWidgets: 'Restaurar el inicio original',
    pinsHint:
      'Los elementos fijados aparecen en el inicio y encabezan el menú Más en el teléfono.',
    notificationsHint:
      'No recibirá nada de una categoría desactivada, en ningún dispositivo.',
    changePassword: 'Cambiar la contraseña',
    currentPassword: 'Contraseña actual',
    passwordChanged: 'Contraseña cambiada',
    otherDevicesSignOut:
      'Su sesión sigue abierta aquí. Sus otros dispositivos pedirán la nueva contraseña.',
    about: 'Acerca de',
    organization: 'Organización',
    signedInAs: 'Usuario',
    timeZone: 'Zona horaria de la agenda',
    server: 'Servidor',
    privacyPolicy: 'Política de privacidad',
    missingPermission: {
      notifications:
        'Este teléfono bloquea las notificaciones de la aplicación. No recibe avisos ni recordatorios.',
      alarms:
        'Los recordatorios pueden retrasarse hasta una hora. Permita «Alarmas y recordatorios» para recibirlos a tiempo.',
    },
    whoHoldsData:
      'Su organización guarda sus datos en este servidor. Para cualquier duda o ayuda, diríjase a un gerente.',
  },
  fieldNames: {
    theme: 'Apariencia',
    dashboardWidgets: 'Widgets de inicio',
    sidebarPins: 'Elementos fijados',
    notifyCategories: 'Notificaciones',
  },
};
