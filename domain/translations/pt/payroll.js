export default {
  contracts: {
    plannedOfContract: '{{planned}} de {{contract}}',
    plannedAboveContract:
      '{{planned}} previstas, acima do contrato de {{contract}}',
  },
  sync: {
    entities: {
      'work-contracts': 'Horas de contrato',
      'site-contracts': 'Condições do contrato',
    },
  },
  fieldNames: {
    nightStart: 'Início da noite',
    nightEnd: 'Fim da noite',
    fullTimeWeeklyMin: 'Semana a tempo inteiro (horas)',
    travelGapMin: 'Deslocação máxima (minutos)',
    currency: 'Moeda',
    weeklyMin: 'Horas por semana',
    soldMinPerMonth: 'Horas vendidas por mês',
    monthlyPriceCents: 'Preço mensal',
    hourlyCostCents: 'Custo por hora',
    from: 'A partir de',
    until: 'Até',
  },
  fieldErrors: {
    not_a_currency: 'Use um código de três letras, como EUR.',
    same_as_start: 'O fim tem de ser diferente do início.',
  },
};
