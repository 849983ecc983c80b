export default {
  fieldNames: {
    title: 'Título',
    body: 'Qué ha pasado',
    interventionId: 'Servicio vinculado',
  },
  reports: {
    report: 'Informe',
    new: 'Nuevo informe',
    edit: 'Editar el informe',
    save: 'Guardar informe',
    saved: 'Informe guardado',
    unfinished: 'Informe sin terminar',
    bodyHint: '¿Qué ha encontrado y qué ha hecho?',
    author: 'Autor',
    search: 'Buscar informes',
    none: 'Aún no hay informes',
    noneHint: 'Anote lo que encuentre, con fotos. Funciona sin cobertura.',
    notLinked: 'Ningún servicio',
    linkElsewhere: 'Un servicio que no está en este dispositivo',
    suggestions: {
      done: 'Trabajo terminado',
      damage: 'Daño detectado',
      leak: 'Fuga de agua',
      noAccess: 'Sin acceso',
      supplies: 'Faltan suministros',
    },
    flagged: 'Por revisar',
    flags: {
      off_crew:
        'Su autor ya no estaba asignado a este trabajo cuando llegó el informe.',
      cancelled: 'Este trabajo estaba cancelado cuando llegó el informe.',
    },
    earlierVersions: 'Versiones anteriores',
    replacedAt: 'Sustituida: {{when}}',
    edited: 'Editado',
  },
  pdf: {
    page: 'Página {{page}} de {{pages}}',
    missingGlyphs:
      '{{mark}} sustituye a un carácter que no se puede imprimir aquí. La aplicación muestra el texto completo.',
    address: 'Dirección',
    client: 'Cliente',
    share: 'Compartir PDF',
  },
  notices: {
    intervention: {
      reportFlagged: {
        title: 'Informe por revisar',
        body: '{{person}} hizo un informe en {{site}}, donde ya no se le esperaba el {{day}}.',
      },
    },
  },
};
