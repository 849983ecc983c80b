export default {
  contracts: {
    plannedOfContract: '{{planned}} de {{contract}}',
    plannedAboveContract:
      '{{planned}} previstas, por encima del contrato de {{contract}}',
  },
  sync: {
    entities: {
      'work-contracts': 'Horas de contrato',
      'site-contracts': 'Condiciones del contrato',
    },
  },
  fieldNames: {
    nightStart: 'Inicio de la noche',
    nightEnd: 'Fin de la noche',
    fullTimeWeeklyMin: 'Semana a jornada completa (horas)',
    travelGapMin: 'Desplazamiento máximo (minutos)',
    currency: 'Moneda',
    weeklyMin: 'Horas por semana',
    soldMinPerMonth: 'Horas vendidas al mes',
    monthlyPriceCents: 'Precio mensual',
    hourlyCostCents: 'Coste por hora',
    from: 'Desde',
    until: 'Hasta',
  },
  fieldErrors: {
    not_a_currency: 'Use un código de tres letras, como EUR.',
    same_as_start: 'El fin debe ser distinto del inicio.',
  },
};
