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
  fieldNames: {
    lines: 'Artigos',
    rejectReason: 'Motivo',
  },
  errorsByField: {
    lines: {
      required: 'Adicione pelo menos um artigo.',
      invalid: 'Corrija as quantidades assinaladas a vermelho.',
      out_of_range: 'Corrija as quantidades assinaladas a vermelho.',
    },
    qty: {
      invalid: 'Use um número inteiro de 1 a 999, ou deixe em branco.',
    },
    rejectReason: {
      required: 'Indique um motivo. O requerente irá vê-lo.',
    },
  },
  orders: {
    order: 'Encomenda',
    new: 'Nova encomenda',
    send: 'Enviar encomenda',
    saved: 'Encomenda guardada',
    search: 'Pesquisar encomendas',
    searchCatalogue: 'Pesquisar no catálogo',
    statuses: {
      pending: 'Pendente',
      approved: 'Aprovada',
      delivered: 'Entregue',
      rejected: 'Rejeitada',
    },
    lists: {
      pending: 'Pendentes',
      approved: 'Aprovadas',
      delivered: 'Entregues',
      rejected: 'Rejeitadas',
    },
    none: {
      pending: 'Sem encomendas pendentes',
      approved: 'Sem encomendas por entregar',
      delivered: 'Sem entregas recentes',
      rejected: 'Sem encomendas rejeitadas',
    },
    noneHint:
      'Falta material num local? Encomende do catálogo, mesmo sem rede.',
    approve: 'Aprovar',
    reject: 'Rejeitar',
    rejectOrder: 'Rejeitar encomenda',
    whyReject: 'Porque rejeita esta encomenda?',
    reasons: {
      onSite: 'Já existe no local',
      twice: 'Encomendado duas vezes',
      tooMany: 'Quantidade excessiva',
    },
    deliver: 'Marcar entregue',
    deliverCount_one: 'Marcar {{count}} encomenda entregue',
    deliverCount_other: 'Marcar {{count}} encomendas entregues',
    done: {
      approved: 'Encomenda aprovada',
      rejected: 'Encomenda rejeitada',
      delivered_one: '{{count}} encomenda entregue',
      delivered_other: '{{count}} encomendas entregues',
    },
    steps: {
      pending: 'A aguardar decisão',
      approved: 'A aguardar entrega',
      delivered: 'Movida para Entregues',
    },
    ordered: 'Encomendada',
    timeline: 'Cronologia',
    select: 'Escolher',
    pickingList: 'A preparar',
    count_one: '{{count}} encomenda',
    count_other: '{{count}} encomendas',
    items_one: '{{count}} artigo',
    items_other: '{{count}} artigos',
    moreItems_one: 'Mais {{count}} artigo',
    moreItems_other: 'Mais {{count}} artigos',
    repeatLast: 'Repetir a última encomenda',
    again: 'Encomendar de novo',
    someLeftOut: 'Os artigos que já não constam do catálogo ficaram de fora.',
    noSuchItem: 'Nenhum artigo tem este nome. Pode pedi-lo na nota.',
    emptyCatalogue:
      'O catálogo está vazio. Um gestor preenche-o em Administração.',
    noteHint: 'Onde deixar, ou para quando precisa',
    more: 'Mais um: {{name}}',
    fewer: 'Menos um: {{name}}',
    quantityOf: 'Quantidade: {{name}}',
    delete: 'Eliminar encomenda',
    deleteTitle: 'Eliminar esta encomenda?',
    deleteMessage: 'Será removida para todos e nada será entregue.',
    deleteConfirm: 'Eliminar',
    deleted: 'Encomenda eliminada',
  },
};
