export default {
  refusals: {
    edited_before_sharing:
      'Se modificó después de que lo leyera. Vuelva a leerlo antes de compartirlo.',
  },
  fieldNames: {
    sharedWithClient: 'Compartido con el cliente',
  },
  insights: {
    outcomes: {
      awaiting: 'Pendiente de confirmación',
    },
  },
  clientReports: {
    report: 'Resumen del cliente',
    title: 'Resúmenes de clientes',
    summary: 'El PDF mensual de cada centro y su logotipo',
    alwaysIncluded:
      'El cliente ve cada visita con sus horas reales, la presencia y las tareas, nunca el nombre de un agente.',
    tickHint: 'Todo lo siguiente es privado, salvo lo que marque.',
    nothingToTick:
      'No hay informes, controles, reclamaciones ni trabajos extra que compartir en este periodo.',
    clientSees: {
      reports: 'Al compartir se ven el título, el texto y las fotos.',
      'quality-checks':
        'Al compartir se ven la puntuación, las observaciones y las fotos.',
      requests:
        'Al compartir se ven el texto, la foto y el repaso, nunca los comentarios.',
      interventions:
        'Al compartir se añade la descripción a la fecha y las horas.',
    },
    scannedCount_one: '{{count}} escaneada',
    scannedCount_other: '{{count}} escaneadas',
    awaitingCount_one: '{{count}} visita por confirmar',
    awaitingCount_other: '{{count}} visitas por confirmar',
    sitesHint:
      'El ZIP tiene un PDF por centro, en una carpeta por cliente. Abra un centro para elegir su contenido.',
    shareZip: 'Compartir todo en ZIP',
    zipFile: 'Resúmenes de clientes (ZIP)',
    zipSummary: 'Un PDF por centro, por cliente',
    zipTitle: 'Resúmenes de clientes {{month}}',
    progress: 'Centros listos: {{done}} de {{total}}',
    noClient: 'Sin cliente',
    logo: {
      title: 'Su logotipo',
      hint: 'Se imprime junto al nombre de su organización en los documentos para clientes.',
      choose: 'Elegir una imagen',
      remove: 'Quitar el logotipo',
      errors: {
        not_a_picture:
          'Este archivo no es una imagen legible. Elija un archivo PNG, JPEG o WebP.',
      },
    },
    proof: 'Justificante de visita',
    internal: 'Documento interno. No compartido con el cliente.',
    plannedTime: 'Previsto',
    actualTime: 'Real',
    presence: 'Presencia',
    crewSize: 'Personas',
    task: 'Tarea',
    tasks: 'Tareas',
    tasksDone: 'Tareas realizadas',
    andMore: 'y {{number}} más',
    complaints: 'Reclamaciones',
    reportedAt: 'Comunicada el {{day}}, {{time}}',
    resolvedAt: 'Resuelta el {{day}}, {{time}}',
    unresolved: 'En curso',
    before: 'Antes',
    after: 'Después',
  },
};
