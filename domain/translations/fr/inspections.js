export default {
  fieldNames: {
    inspectEveryDays: 'Jours entre deux contrôles',
    signature: 'Signature du client',
  },
  fieldErrors: {
    not_drawn: 'Signez d’abord dans le cadre.',
    not_a_drawing:
      'Cette signature est illisible. Effacez-la et signez de nouveau.',
    too_detailed:
      'Cette signature compte trop de traits. Effacez-la et signez de nouveau.',
    signed_and_declined: 'Le client signe ou refuse, mais pas les deux.',
  },
  refusals: {
    check_signed: 'Le client a déjà signé ce contrôle.',
  },
};
