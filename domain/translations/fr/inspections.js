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
  inspections: {
    title: 'Fréquence des contrôles',
    checks: 'Contrôles',
    due: 'À faire {{number}}',
    search: 'Rechercher un site',
    never: 'Jamais contrôlé',
    every_one: 'Tous les jours',
    every_other: 'Tous les {{count}} jours',
    lastOn: 'Dernier le {{day}}',
    nextDue: 'Prochain le {{day}}',
    none: 'Aucun site à contrôler',
    noneHint: 'Un site apparaît ici une semaine avant son prochain contrôle.',
    unscheduled: 'Définir la fréquence des contrôles de ce site',
    intervalHint: 'De 1 à {{max}}. Laissez vide pour ne rien planifier.',
    saved: 'Fréquence enregistrée',
  },
  signatures: {
    ask: 'Faire signer le client',
    askAgain: 'Faire signer de nouveau',
    name: 'Nom du signataire',
    signHere: 'Signez avec le doigt',
    sign: 'Signer',
    signed: 'Signé',
    declined: 'Refus de signer',
    editedSince: 'Modifié depuis la signature',
    signedVersion: 'Version signée',
  },
};
