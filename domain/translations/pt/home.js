export default {
  home: {
    nothingPlanned:
      'Ainda não tem nada planeado: as suas visitas vão aparecer aqui.',
    pinned: 'Afixados',
    pin: 'Afixar {{title}}',
    unpin: 'Desafixar {{title}}',
    shortcuts: 'Atalhos',
    customise: 'Personalizar o início',
    widgets: {
      assignments: 'Atribuições de hoje',
      interventions: 'Serviços em aberto',
      orders: 'Encomendas pendentes',
      requests: 'Pedidos em aberto',
      quality: 'Últimas pontuações de qualidade',
      appointments: 'Próximas reuniões',
    },
  },
};
