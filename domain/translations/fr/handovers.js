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
  fieldNames: {
    toUserId: 'À',
    exceptions: 'Exceptions',
  },
  errorsByField: {
    toUserId: {
      required: 'Choisissez qui prend la suite.',
    },
  },
  handovers: {
    title: 'Transférer',
    save_one: 'Transférer {{count}} affectation',
    save_other: 'Transférer {{count}} affectations',
    saved: 'Travail transféré',
    assignmentCount_one: '{{count}} affectation',
    assignmentCount_other: '{{count}} affectations',
    useCover:
      'Un transfert est définitif. Pour un congé ou une maladie, choisissez « Remplacer » : les passages comptent alors comme absence pour la paie.',
    nobody: 'Personne',
    nobodyHint: 'Les passages sans agent sont à remplacer',
    hours: '{{name}} {{before}} → {{after}}',
    toCover: '{{number}} à remplacer',
    jobsFollow_one: '{{count}} intervention ponctuelle ouverte suit.',
    jobsFollow_other: '{{count}} interventions ponctuelles ouvertes suivent.',
    jobsToYou_one:
      '{{count}} intervention ponctuelle ouverte vous revient, sauf si elle a un autre agent.',
    jobsToYou_other:
      '{{count}} interventions ponctuelles ouvertes vous reviennent, sauf si elles ont un autre agent.',
    nothing: 'Cette personne n’a pas de travail à partir de cette date.',
    startsToday:
      'Les passages passés ne changent pas. Le travail est transféré à partir d’aujourd’hui.',
    leavingDate: 'Date de départ',
    noLeavingDate: 'Aucune',
    leavingHint:
      'Les passages suivants sont à remplacer. Le compte est désactivé le lendemain à midi.',
    leavingPast: 'Ce jour est passé : le compte sera désactivé aujourd’hui.',
    laterCount_one: '{{count}} affectation reste à transférer.',
    laterCount_other: '{{count}} affectations restent à transférer.',
  },
  availability: {
    title: 'Indisponibilités',
    none: 'Aucun jour ni horaire n’est exclu.',
    add: 'Ajouter des jours ou horaires',
    allDay: 'Toute la journée',
    privacy: 'Seuls cette personne et son encadrement le voient.',
    noteExample: 'Autre employeur, cours…',
    deleteQuestion: 'De nouveau disponible à ces horaires ?',
    lastDay: 'Dernier jour le {{day}}',
    absentOn: 'En absence le {{day}}',
    neverOnDay: 'Jamais disponible le {{weekday}}',
    neverInSlot: 'Jamais disponible le {{weekday}}, {{slot}}',
    warning: '{{name}} : {{reason}}.',
    otherDays_one: 'Et {{count}} autre jour.',
    otherDays_other: 'Et {{count}} autres jours.',
    manyOtherDays: 'Et de nombreux autres jours.',
    perWeek: '{{hours}} par semaine',
    thatWeek: '{{hours}} cette semaine-là',
    aboveContract:
      '{{name}} aurait {{planned}} par semaine, pour un contrat de {{contract}}.',
  },
};
