export default {
  home: {
    goodMorning: 'Bom dia',
    goodAfternoon: 'Boa tarde',
    goodEvening: 'Boa noite',
    openMenu: 'Abrir o menu',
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
      quality: 'Últimas notas de qualidade',
      appointments: 'Próximas reuniões',
    },
  },
  menu: {
    Sites: 'Locais',
    People: 'Pessoal',
  },
  dateStyles: {
    monthName: 'MMMM',
  },
  pages: {
    tabs: {
      overview: 'Resumo',
      history: 'Histórico',
      instructions: 'Instruções',
      setup: 'Ajustes',
      account: 'Ficha',
    },
    visitsIn: 'Visitas em {{month}}',
    lastCheck: 'Último controlo',
    noChecks: 'Nenhum controlo recente',
    editInstructions: 'Editar as instruções',
    noInstructions: 'Ainda não há instruções.',
    workedOf: 'Trabalhado, de {{time}} no plano',
    absence: 'Ausência',
    absences: 'Ausências',
    noAbsences: 'Nenhuma ausência recente ou prevista.',
    appointment: 'Reunião',
    noAppointments: 'Nenhuma reunião recente ou prevista.',
    otherTeam:
      'Esta pessoa não está nas suas equipas. Só os seus responsáveis veem a sua semana.',
    search: 'Procurar pessoas, locais e clientes',
    searchHint:
      'Escreva um nome, um cliente, uma morada ou um número de colaborador.',
  },
};
