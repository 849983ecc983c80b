export default {
  erasure: {
    formerName: 'Antiguo empleado',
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
      mentions:
        'Estos datos, dondequiera que alguien los haya escrito completos',
    },
    stays: {
      title: 'Qué se conserva, como «Antiguo empleado»',
      visits: 'Las visitas, y las horas con el número de empleado',
      work: 'Los informes, controles de calidad y pedidos',
    },
    erasedText: 'Texto borrado',
    confirmTitle: '¿Borrar los datos de {{name}}?',
    confirmWarning:
      'No se puede deshacer. El trabajo que su teléfono aún no haya enviado no llegará nunca.',
    noStaffNumber:
      'Esta persona no tiene número de empleado. Si aún hay que pagarle, asígnele uno antes: nada más identificará sus horas.',
    confirm: 'Borrar para siempre',
    done: 'Datos borrados',
    title: 'Mis datos',
    pendingCount_one: '{{count}} solicitud de eliminación',
    pendingCount_other: '{{count}} solicitudes de eliminación',
  },
  refusals: {
    erased: 'Los datos de esta persona se borraron y ya no se pueden cambiar.',
    last_manager:
      'No se puede borrar al último gerente activo. Nombre antes a otro gerente.',
  },
  fieldErrors: {
    erased: 'Los datos de esta persona ya se borraron.',
    team_archived: 'Este equipo está archivado.',
    too_common: 'Demasiados registros contienen este texto. Añada una palabra.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Eliminación de datos solicitada',
        body: 'Para {{person}}. Complétela en Administración.',
      },
      deletionWithdrawn: {
        title: 'Solicitud de eliminación retirada',
        body: 'Los datos de {{person}} se conservan.',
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
    password: 'Contraseña temporal',
    howTo:
      'Antes de 7 días, abra la aplicación Tidyround o esta dirección y toque «Escanear mi ficha».',
    print_one: 'Imprimir o compartir',
    print_other: 'Imprimir o compartir',
    shownOnce_one: 'Esta contraseña solo está disponible ahora y dura 7 días.',
    shownOnce_other:
      'Estas contraseñas solo están disponibles ahora y duran 7 días.',
    resetTitle_one: '¿Nueva contraseña para {{name}}?',
    resetTitle_other: '¿Nuevas contraseñas para {{count}} personas?',
    resetWarning_one:
      'La anterior deja de funcionar y se cierran todas sus sesiones. Su trabajo sin enviar se conserva.',
    resetWarning_other: 'Las fichas entregadas antes dejan de funcionar.',
    reset: 'Restablecer',
    renew: 'Renovar',
    lost: '¿Fichas perdidas o caducadas?',
  },
  admin: {
    saved: 'Guardado',
    rename: 'Renombrar la organización',
    renameHint: 'Encabeza los PDF y las fichas de acceso.',
    timeZone: 'Zona horaria: {{zone}}',
    groups: {
      staff: 'Plantilla',
      work: 'Actividad',
      data: 'Datos',
    },
    addOrImport: 'Añádalos uno a uno o importe una hoja.',
    archiveHint:
      'Desactive para archivar. Deja de ofrecerse en los formularios; el historial y lo ya previsto se conservan.',
    onePerLine: 'Una entrada por línea',
    lineCount_one: '{{count}} línea',
    lineCount_other: '{{count}} líneas',
    views: {
      active: 'Activos',
      archived: 'Archivados',
      invited: 'Invitados',
      disabled: 'Desactivados',
      pending: 'Pendientes',
      done: 'Completadas',
    },
    states: {
      active: 'Activo',
      invited: 'Invitado',
      noRole: 'Sin rol',
      disabled: 'Desactivado',
      erased: 'Borrado',
      archived: 'Archivado',
      pending: 'Pendiente',
      done: 'Completada',
    },
    people: {
      title: 'Personal',
      summary: 'Invitaciones, roles y contraseñas',
      one: 'Persona',
      new: 'Invitar a una persona',
      none: 'Todavía no hay nadie',
      invite: 'Invitar',
      loginHint: 'Déjelo vacío para crearlo a partir del nombre.',
      lastContact: 'Último contacto',
      never: 'Nunca',
      noTeam: 'Sin equipo',
      lastManager:
        'Es el único gerente activo: la cuenta no se puede desactivar ni borrar.',
      askedForDeletion: 'Hay una solicitud pendiente para eliminar sus datos.',
      disableTitle: '¿Desactivar a {{name}}?',
      disableWarning:
        'Se cierra su sesión y sus próximas visitas quedan por cubrir. Puede reactivar la cuenta en cualquier momento.',
      sharesNumber: 'Mismo número',
      sharesNumberWith:
        '{{name}} tiene el mismo número. Cambie uno para que la nómina los distinga.',
    },
    actions: {
      reset: {
        title: 'Restablecer la contraseña',
        hint: 'Crea una nueva ficha de acceso',
      },
      disable: {
        title: 'Desactivar la cuenta',
        hint: 'Impide el acceso y lo conserva todo',
      },
      enable: {
        title: 'Reactivar la cuenta',
        hint: 'Vuelve a permitir el acceso',
      },
      erase: {
        title: 'Borrar los datos personales',
        hint: 'Para una baja definitiva',
      },
    },
    roleHints: {
      agent: 'Ve y realiza su propio trabajo.',
      supervisor: 'Dirige los equipos que le asigne en Equipos.',
      manager: 'Ve y gestiona toda la organización.',
      none: 'No puede iniciar sesión sin un rol.',
    },
    teams: {
      title: 'Equipos',
      summary: 'Los supervisores y sus agentes',
      one: 'Equipo',
      new: 'Nuevo equipo',
      none: 'Todavía no hay equipos',
      unled: 'Sin supervisor',
      agentCount_one: '{{count}} agente',
      agentCount_other: '{{count}} agentes',
      supervisorHint:
        'Si no hay, los pedidos y solicitudes del equipo van a los gerentes.',
      agentsHint: 'Al añadir a un agente, sale de su otro equipo.',
      archivedWithAgents:
        'Sus agentes siguen en este equipo hasta que los traslade.',
    },
    sites: {
      title: 'Centros',
      summary: 'Clientes, sectores, tareas y acceso',
      one: 'Centro',
      new: 'Nuevo centro',
      none: 'Todavía no hay centros',
      instructionsHint:
        'Códigos, llaves, alarma. Los agentes solo los ven mientras tienen trabajo aquí.',
    },
    sectors: {
      title: 'Sectores',
      new: 'Nuevo sector',
      count_one: '{{count}} sector',
      count_other: '{{count}} sectores',
      taskCount_one: '{{count}} tarea',
      taskCount_other: '{{count}} tareas',
      noTasks: 'Sin tareas',
      tasksHint: 'Lo que los agentes marcan en cada visita',
    },
    catalogue: {
      title: 'Suministros',
      summary: 'Lo que pueden pedir los agentes',
      one: 'Artículo',
      new: 'Nuevo artículo',
      none: 'El catálogo está vacío',
      unitHint: 'Cómo se pide: rollo, caja, garrafa de 5 L…',
    },
    checklists: {
      title: 'Listas de control',
      summary: 'Lo que puntúa un control de calidad',
      one: 'Lista de control',
      default: 'Lista predeterminada',
      usesDefault: 'Usa la lista predeterminada',
      useDefault: 'Usar la lista predeterminada',
      deleteWarning:
        'Se elimina la lista propia de este centro. Los controles anteriores no cambian.',
      delete: 'Eliminar la lista',
      effect:
        'Los nuevos controles parten de estos puntos. Los anteriores conservan los suyos.',
      itemCount_one: '{{count}} punto',
      itemCount_other: '{{count}} puntos',
    },
    deletions: {
      title: 'Eliminaciones',
      summary: 'Borre los datos a petición o tras una baja',
      one: 'Baja',
      new: 'Borrar tras una baja',
      none: 'No hay solicitudes pendientes',
    },
    duplicateName: '«{{name}}» ya existe.',
    duplicateArchivedName: '«{{name}}» ya existe entre los archivados.',
  },
  fieldNames: {
    displayName: 'Nombre completo',
    role: 'Rol',
    staffNumber: 'Número de empleado',
    phone: 'Teléfono',
    email: 'Correo',
    active: 'En uso',
    supervisorId: 'Supervisor',
    clientName: 'Cliente',
    addressText: 'Dirección',
    tasks: 'Lista de tareas',
    unit: 'Unidad',
  },
  errorsByField: {
    staffNumber: {
      taken:
        'Otra persona ya tiene este número. Los ceros iniciales no cuentan.',
    },
  },
  mentions: {
    title: 'Otras menciones',
    summary: 'Quitar el nombre de pila o el apodo de una persona borrada',
    hint: 'El borrado sustituye el nombre completo, el usuario, el correo y el teléfono. Busque aquí lo que aún nombre a la persona, también en los historiales.',
    word: 'Nombre, apodo u otras palabras',
    none: 'Ningún registro contiene estas palabras',
    choose: 'Marque los que se refieren a ella',
    replaceIn_one: 'Sustituir en {{count}} registro',
    replaceIn_other: 'Sustituir en {{count}} registros',
    confirmTitle: '¿Sustituir «{{text}}»?',
    confirmMessage:
      'Pasará a ser «$t(erasure.formerName)» en los registros marcados y sus historiales. No se puede deshacer.',
    replace: 'Sustituir para siempre',
    replaced_one: 'Sustituido en {{count}} registro',
    replaced_other: 'Sustituido en {{count}} registros',
  },
};
