export default {
  notices: {
    order: {
      new: {
        title: 'Nuevo pedido',
        body: '{{person}} pide material para {{site}}.',
      },
      approved: {
        title: 'Pedido aprobado',
        body: '{{person}} ha aprobado su pedido para {{site}}.',
      },
      rejected: {
        title: 'Pedido rechazado',
        body: '{{person}} ha rechazado su pedido para {{site}}.',
      },
      delivered: {
        title: 'Pedido entregado',
        body: 'Se ha entregado su pedido para {{site}}.',
      },
      several: {
        title: 'Pedidos entregados',
        body: 'Se han entregado {{count}} de sus pedidos.',
      },
    },
  },
  refusals: {
    order_approved: 'Este pedido ya se ha aprobado.',
    order_rejected: 'Este pedido ya se ha rechazado.',
    order_delivered: 'Este pedido ya se ha entregado.',
  },
  fieldErrors: {
    skipped_step: 'El estado avanza paso a paso.',
    item_twice: 'Incluya cada artículo una sola vez.',
  },
  fieldNames: {
    lines: 'Artículos',
    rejectReason: 'Motivo',
  },
  errorsByField: {
    lines: {
      required: 'Añada al menos un artículo.',
      invalid: 'Corrija las cantidades marcadas en rojo.',
      out_of_range: 'Corrija las cantidades marcadas en rojo.',
    },
    qty: {
      invalid: 'Use un número entero de 1 a 999, o déjelo vacío.',
    },
    rejectReason: {
      required: 'Indique un motivo. El solicitante lo verá.',
    },
  },
  orders: {
    order: 'Pedido',
    new: 'Nuevo pedido',
    send: 'Enviar pedido',
    saved: 'Pedido guardado',
    search: 'Buscar pedidos',
    searchCatalogue: 'Buscar en el catálogo',
    statuses: {
      pending: 'Pendiente',
      approved: 'Aprobado',
      delivered: 'Entregado',
      rejected: 'Rechazado',
    },
    lists: {
      pending: 'Pendientes',
      approved: 'Aprobados',
      delivered: 'Entregados',
      rejected: 'Rechazados',
    },
    none: {
      pending: 'No hay pedidos pendientes',
      approved: 'No hay pedidos por entregar',
      delivered: 'No hay entregas recientes',
      rejected: 'No hay pedidos rechazados',
    },
    noneHint:
      '¿Falta material en un centro? Pídalo del catálogo, incluso sin cobertura.',
    approve: 'Aprobar',
    reject: 'Rechazar',
    rejectOrder: 'Rechazar pedido',
    whyReject: '¿Por qué rechaza este pedido?',
    reasons: {
      onSite: 'Ya hay en el centro',
      twice: 'Pedido dos veces',
      tooMany: 'Demasiada cantidad',
    },
    deliver: 'Marcar entregado',
    deliverCount_one: 'Marcar {{count}} pedido entregado',
    deliverCount_other: 'Marcar {{count}} pedidos entregados',
    done: {
      approved: 'Pedido aprobado',
      rejected: 'Pedido rechazado',
      delivered_one: '{{count}} pedido entregado',
      delivered_other: '{{count}} pedidos entregados',
    },
    steps: {
      pending: 'A la espera de una decisión',
      approved: 'A la espera de la entrega',
      delivered: 'Movido a Entregados',
    },
    ordered: 'Solicitado',
    timeline: 'Seguimiento',
    select: 'Elegir',
    pickingList: 'Por preparar',
    count_one: '{{count}} pedido',
    count_other: '{{count}} pedidos',
    items_one: '{{count}} artículo',
    items_other: '{{count}} artículos',
    moreItems_one: '{{count}} artículo más',
    moreItems_other: '{{count}} artículos más',
    repeatLast: 'Repetir el último pedido',
    again: 'Volver a pedir',
    someLeftOut: 'Se han omitido los artículos que ya no están en el catálogo.',
    noSuchItem: 'Ningún artículo tiene este nombre. Puede pedirlo en la nota.',
    emptyCatalogue:
      'El catálogo está vacío. Un gerente lo completa en Administración.',
    noteHint: 'Dónde dejarlo o para cuándo lo necesita',
    more: 'Uno más: {{name}}',
    fewer: 'Uno menos: {{name}}',
    quantityOf: 'Cantidad: {{name}}',
    delete: 'Eliminar pedido',
    deleteTitle: '¿Eliminar este pedido?',
    deleteMessage: 'Se eliminará para todos y no se entregará nada.',
    deleteConfirm: 'Eliminar',
    deleted: 'Pedido eliminado',
  },
};
