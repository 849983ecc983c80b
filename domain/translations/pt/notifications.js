export default {
  notifications: {
    all: 'Todas',
    isUnread: 'Por ler',
    markAllRead: 'Marcar tudo como lido',
    markedRead: 'Marcadas como lidas',
    none: 'Sem notificações',
    noneHere: 'Nada nesta categoria',
    noneHint: 'As novidades da sua agenda, encomendas e pedidos aparecem aqui.',
  },
};
