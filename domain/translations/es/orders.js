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
};
