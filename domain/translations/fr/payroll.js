export default {
  contracts: {
    plannedOfContract: '{{planned}} sur {{contract}}',
    plannedAboveContract:
      '{{planned}} prévues, au-delà du contrat de {{contract}}',
  },
  sync: {
    entities: {
      'work-contracts': 'Heures du contrat',
      'site-contracts': 'Conditions du contrat',
    },
  },
  fieldNames: {
    nightStart: 'Début de la nuit',
    nightEnd: 'Fin de la nuit',
    fullTimeWeeklyMin: 'Semaine à temps plein (heures)',
    travelGapMin: 'Durée maximale d’un trajet (minutes)',
    currency: 'Devise',
    weeklyMin: 'Heures par semaine',
    soldMinPerMonth: 'Heures vendues par mois',
    monthlyPriceCents: 'Prix mensuel',
    hourlyCostCents: 'Coût horaire',
    from: 'À partir du',
    until: 'Jusqu’au',
  },
  fieldErrors: {
    not_a_currency: 'Utilisez un code de trois lettres, comme EUR.',
    same_as_start: 'La fin doit être différente du début.',
  },
};
