export default {
  fieldErrors: {
    same_person: 'Choose someone else.',
    account_disabled: 'This person’s account is disabled.',
  },
  notices: {
    assignment: {
      handedOver: {
        title: 'Your work was handed over',
        body_one: '{{count}} assignment leaves your planning from {{day}}.',
        body_other: '{{count}} assignments leave your planning from {{day}}.',
      },
      takenOver: {
        title: 'You take over from {{person}}',
        body_one: '{{count}} assignment is yours from {{day}}.',
        body_other: '{{count}} assignments are yours from {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      handovers: 'Handover',
      unavailabilities: 'Availability',
    },
  },
};
