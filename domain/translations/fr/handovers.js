export default {
  fieldErrors: {
    same_person: 'Choisissez une autre personne.',
    account_disabled: 'Le compte de cette personne est désactivé.',
  },
  notices: {
    assignment: {
      handedOver: {
        title: 'Votre travail a été transféré',
        body_one:
          '{{count}} affectation quitte votre planning à partir du {{day}}.',
        body_other:
          '{{count}} affectations quittent votre planning à partir du {{day}}.',
      },
      takenOver: {
        title: 'Vous prenez la suite de {{person}}',
        body_one: '{{count}} affectation vous revient à partir du {{day}}.',
        body_other:
          '{{count}} affectations vous reviennent à partir du {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      handovers: 'Transfert',
      unavailabilities: 'Disponibilité',
    },
  },
};
