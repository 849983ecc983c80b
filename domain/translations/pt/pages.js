export default {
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
      setup: 'Definições',
      account: 'Ficha',
    },
    visitsIn: 'Visitas em {{month}}',
    lastCheck: 'Último controlo',
    noChecks: 'Nenhum controlo recente',
    schedule: 'Horário',
    noSchedule:
      'Nada está previsto aqui. Adicione uma atribuição para começar.',
    perWeek: '{{time}} por semana',
    crew: 'Agentes do local',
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
    search: 'Pesquisar pessoas, locais e clientes',
    searchHint:
      'Escreva um nome, um cliente, uma morada ou um número de funcionário.',
  },
};
