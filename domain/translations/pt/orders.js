export default {
  notices: {
    order: {
      new: {
        title: 'Nova encomenda',
        body: '{{person}} pede material para {{site}}.',
      },
      approved: {
        title: 'Encomenda aprovada',
        body: '{{person}} aprovou a sua encomenda para {{site}}.',
      },
      rejected: {
        title: 'Encomenda rejeitada',
        body: '{{person}} rejeitou a sua encomenda para {{site}}.',
      },
      delivered: {
        title: 'Encomenda entregue',
        body: 'A sua encomenda para {{site}} foi entregue.',
      },
      several: {
        title: 'Encomendas entregues',
        body: 'Foram entregues {{count}} das suas encomendas.',
      },
    },
  },
  refusals: {
    order_approved: 'Esta encomenda já foi aprovada.',
    order_rejected: 'Esta encomenda já foi rejeitada.',
    order_delivered: 'Esta encomenda já foi entregue.',
  },
  fieldErrors: {
    skipped_step: 'O estado avança um passo de cada vez.',
    item_twice: 'Inclua cada artigo apenas uma vez.',
  },
};
