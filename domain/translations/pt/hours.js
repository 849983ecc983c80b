export default {
  hours: {
    person: 'Pessoa',
    week: 'Semana',
    views: {
      people: 'Pessoas',
      sites: 'Locais',
      weeks: 'Semanas',
      visits: 'Visitas',
    },
    columns: {
      staffNumber: 'N.º de funcionário',
      startedAt: 'Início',
      endedAt: 'Fim',
      plannedMin: 'Previsto (min)',
      workedMin: 'Trabalhado (min)',
      differenceMin: 'Diferença (min)',
      workedHours: 'Trabalhado (h)',
      recordedMin: 'Registado (min)',
      flags: 'Alertas',
      reason: 'Motivo da correção',
      by: 'Corrigido por',
    },
    flags: {
      off_crew: 'Já sem atribuição',
      cancelled: 'Trabalho cancelado',
      outside_times: 'Iniciado noutro dia',
      stopped_by_other: 'Parado por outra pessoa',
      over_plan: 'Mais de 2 h em excesso',
      left_running: 'Relógio por parar',
    },
  },
  fieldErrors: {
    period_too_long: 'Escolha um período de um ano, no máximo.',
  },
};
