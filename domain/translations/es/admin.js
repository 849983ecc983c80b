export default {
  erasure: {
    formerName: 'Antiguo empleado',
    mine: 'Eliminar mis datos',
    how: 'Usted lo solicita y un gerente de su organización borra sus datos. Su cuenta funciona hasta entonces.',
    ask: 'Solicitar la eliminación',
    askTitle: '¿Solicitar la eliminación de sus datos?',
    askWarning:
      'Cuando un gerente la complete, ya no podrá iniciar sesión. No se puede deshacer.',
    send: 'Enviar solicitud',
    asked: 'Eliminación solicitada',
    awaitsManager: 'A la espera de un gerente',
    askedOn: 'Solicitada el {{day}}',
    goes: {
      title: 'Qué se borra',
      identity: 'Nombre, usuario, teléfono y correo',
      signIns:
        'Contraseña, sesiones, dispositivos, preferencias y notificaciones',
      requests: 'El texto y las fotos de las solicitudes',
      appointments: 'Las notas y los resultados de las citas',
    },
    stays: {
      title: 'Qué se conserva, como «Antiguo empleado»',
      visits: 'Las visitas, y las horas con el número de empleado',
      work: 'Los informes, controles de calidad y pedidos',
    },
    erasedText: 'Texto borrado',
  },
  refusals: {
    erased: 'Los datos de esta persona se borraron y ya no se pueden cambiar.',
    last_manager:
      'No se puede borrar al último gerente activo. Nombre antes a otro gerente.',
  },
  fieldErrors: {
    erased: 'Los datos de esta persona ya se borraron.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Eliminación de datos solicitada',
        body: 'Para {{person}}. Complétela en Administración.',
      },
    },
  },
  setup: {
    title: 'Prepare su organización',
    progress: '{{done}} de {{total}} pasos completados',
    people: {
      title: 'Añada a su personal',
      hint: 'Cada persona recibe una ficha de acceso',
    },
    sites: {
      title: 'Añada sus centros',
      hint: 'Con sus clientes y sectores',
    },
    catalogue: {
      title: 'Enumere sus suministros',
      hint: 'Lo que pueden pedir los agentes',
    },
    planning: {
      title: 'Planifique la primera semana',
      hint: 'Quién limpia dónde y cuándo',
    },
  },
  slips: {
    title_one: 'Ficha de acceso',
    title_other: 'Fichas de acceso',
    address: 'Dirección',
    login: 'Usuario',
    password: 'Contraseña provisional',
    howTo:
      'Abra la aplicación Tidyround, o esta dirección en un navegador. Inicie sesión antes de 7 días y elija su contraseña.',
  },
};
