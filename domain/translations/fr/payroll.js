export default {
  contracts: {
    plannedOfContract: '{{planned}} sur {{contract}}',
    group: 'Paie et contrats',
    rules: 'Règles de paie',
    rulesSummary: 'Heures de nuit, temps plein et trajets',
    rulesHint:
      'Les changements valent pour tous les mois ouverts. Les mois clôturés gardent leurs chiffres.',
    fullTimeHint:
      'Au-delà, les heures de la semaine sont supplémentaires. Entre le contrat et ce seuil, elles sont complémentaires.',
    travelHint:
      'Le temps entre deux sites compte comme trajet s’il ne dépasse pas cette durée.',
    weeklyHours: '{{time}} par semaine',
    noHours: 'Sans heures au contrat, aucune heure n’est complémentaire.',
    addHours: 'Nouvelles heures au contrat',
    mondayHint: 'Chaque semaine suit les heures en vigueur le lundi.',
    delete: 'Supprimer',
    deleteHint:
      'Ne supprimez qu’en cas d’erreur. Le contrat précédent s’applique alors de nouveau.',
    soldFor: '{{time}} par mois pour {{price}}',
    costPerHour: 'Coût de {{cost}} par heure',
    noTerms:
      'Saisissez les heures et le prix vendus pour voir la marge du site. Seuls les responsables les voient.',
    noTermsIn: 'Pas de conditions en {{month}}',
    addTerms: 'Nouvelles conditions',
    costHint: 'Ce que vous coûte une heure d’une personne, charges comprises.',
    untilHint:
      'À laisser vide, sauf si le contrat prend fin. De nouvelles conditions remplacent celles-ci dès leur premier jour.',
    margin: 'Marge',
    margins: 'Marges',
    marginsSummary: 'Les contrats qui perdent de l’argent',
    sold: 'Vendu',
    price: 'Prix',
    cost: 'Coût',
    workedAgainstSold: 'Écart travaillé / vendu',
    workedOfSold: 'Travaillé {{worked}}, vendu {{sold}}',
    priceAndCost: 'Prix {{price}}, coût {{cost}}',
    marginAgainstSold: '{{margin}}, contre {{sold}} prévus',
    sitesAtLoss: 'Sites en perte',
    monthUnderWay:
      'Ce mois n’est pas terminé : les prix sont ceux du mois entier, les coûts ceux à ce jour.',
    noMargins: 'Aucun site n’a de conditions ce mois-ci',
    noMarginsHint:
      'Ouvrez un site, puis saisissez les heures et le prix vendus dans ses réglages.',
    aboveContract: 'Au-delà du contrat',
  },
  sync: {
    entities: {
      'work-contracts': 'Heures au contrat',
      'site-contracts': 'Conditions du contrat',
      'payroll-periods': 'Clôture du mois',
      'payroll-approvals': 'Validation des heures',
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
    month: 'Mois',
  },
  fieldErrors: {
    not_a_currency: 'Utilisez un code de trois lettres, comme EUR.',
    same_as_start: 'La fin doit être différente du début.',
    not_a_month: 'Indiquez un mois comme 2027-02.',
    month_not_started: 'Ce mois n’a pas commencé.',
    month_not_ended: 'Ce mois n’est pas terminé.',
  },
  payroll: {
    categories: {
      workedMin: 'Travaillé',
      nightMin: 'Nuit',
      sundayMin: 'Dimanche',
      holidayMin: 'Férié',
      travelMin: 'Trajets',
      extraMin: 'Complémentaires',
      overtimeMin: 'Supplémentaires',
      missedMin: 'Manqué',
    },
    fileTitles: {
      payroll: 'Paie {{month}}',
      weeks: 'Paie par semaine {{month}}',
      timesheets: 'Relevés d’heures {{month}}',
    },
    draftTitle: '{{title}} (Brouillon)',
    draft: 'Brouillon',
    final: 'Définitif',
    inMinutes: '{{label}} (min)',
    inHours: '{{label}} (h)',
    adjustedMonth: 'Régularisation de',
    adjustmentFor: 'Régularisation pour {{month}}',
    timesheet: 'Relevé d’heures',
    times: 'Horaires',
    total: 'Total',
    missedTime: 'Manqué : {{time}}',
    staffNumber: 'Matricule {{number}}',
    approved: 'Validé',
    notApproved: 'Pas encore validé',
    byCategory: 'Heures par catégorie',
    employeeSigns: 'Salarié : date et signature',
    employerSigns: 'Employeur : date et signature',
    none: 'Aucune heure ce mois-ci',
    columns: {
      night: 'Nuit',
      sunday: 'Dim.',
      holiday: 'Férié',
      travel: 'Trajets',
      extra: 'Compl.',
      overtime: 'Suppl.',
      absent: 'Absence',
    },
    monthClose: 'Clôture',
    stillOpen: '{{month}} n’est pas encore clôturé',
    states: {
      open: 'Ouvert',
      closed: 'Clôturé',
    },
    stepTitle: '{{number}}. {{title}}',
    steps: {
      review: 'Vérifier',
      approve: 'Valider',
      close: 'Clôturer',
      send: 'Envoyer',
    },
    entryCount_one: '{{count}} pointage',
    entryCount_other: '{{count}} pointages',
    missedCount_one: '{{count}} passage manqué',
    missedCount_other: '{{count}} passages manqués',
    silentCount_one: '{{count}} téléphone sans contact',
    silentCount_other: '{{count}} téléphones sans contact',
    silentSince: 'Sans contact depuis le {{day}}',
    neverHeard: 'Téléphone jamais connecté',
    silentHint:
      'Sans contact depuis leur dernier passage, ils peuvent contenir des heures. Demandez à chacun d’ouvrir l’application.',
    reviewHint:
      'Les pointages signalés et les chronos ouverts empêchent la clôture. Si un passage manqué a été fait, saisissez ses heures.',
    allReviewed: 'Aucun pointage signalé, aucun passage manqué',
    approvedOf_one: '{{approved}} sur {{count}} personne',
    approvedOf_other: '{{approved}} sur {{count}} personnes',
    approveFor: 'Valider le mois de {{name}}',
    approveCount_one: 'Valider {{count}} personne',
    approveCount_other: 'Valider {{count}} personnes',
    approvedCount_one: '{{count}} personne validée',
    approvedCount_other: '{{count}} personnes validées',
    readyCount_one:
      '{{count}} personne n’a rien à vérifier. Un changement ultérieur annule la validation.',
    readyCount_other:
      '{{count}} personnes n’ont rien à vérifier. Un changement ultérieur annule la validation de la personne.',
    approveSingly_one:
      '{{count}} personne a des points à vérifier. Validez-la ensuite depuis la liste.',
    approveSingly_other:
      '{{count}} personnes ont des points à vérifier. Validez-les ensuite une à une depuis la liste.',
    nobodyToApprove: 'Vous n’avez plus personne à valider.',
    changedSinceApproval: 'Modifié depuis la validation',
    freezes: 'Fige les chiffres',
    closedOn: 'Clôturé le {{day}}',
    closeMonth: 'Clôturer {{month}}',
    confirmClose: 'Clôturer le mois',
    closeHint:
      'Ses chiffres et ses fichiers ne changeront plus. Le travail reçu plus tard figurera le mois suivant, en régularisation.',
    missedWarning_one:
      '{{count}} passage n’a pas d’heures et comptera comme manqué.',
    missedWarning_other:
      '{{count}} passages n’ont pas d’heures et compteront comme manqués.',
    silentWarning_one:
      '{{count}} téléphone sans contact peut encore contenir des heures.',
    silentWarning_other:
      '{{count}} téléphones sans contact peuvent encore contenir des heures.',
    approvesRest_one: 'La clôture valide aussi {{count}} personne.',
    approvesRest_other: 'La clôture valide aussi {{count}} personnes.',
    managerCloses: 'Un responsable clôture le mois une fois qu’il est terminé.',
    closedToast: 'Mois clôturé',
    reopen: 'Rouvrir',
    reopenMonth: 'Rouvrir {{month}}',
    reopenHint:
      'Le mois est recalculé : les fichiers déjà envoyés peuvent ne plus correspondre. Inutile de rouvrir pour du travail reçu en retard, il passe au mois suivant.',
    reopenedNote: 'Rouvert par {{name}} ({{when}}) : {{reason}}',
    reopenedToast: 'Mois rouvert',
    sendSummary: 'Paie et bilans clients',
    exportDraft: 'Exporter un brouillon',
    draftHint:
      'Ce mois est ouvert : ses fichiers portent la mention Brouillon.',
    files: {
      workbook: {
        title: 'Fichier de paie (Excel)',
        summary: 'Par personne, et par personne et semaine',
      },
      byPerson: {
        title: 'Par personne (CSV)',
        summary: 'Pour un logiciel de paie',
      },
      byWeek: {
        title: 'Par semaine (CSV)',
        summary: 'Une ligne par personne et par semaine',
      },
      timesheets: {
        title: 'Relevés d’heures (PDF)',
        summary: 'Une page par personne, à signer',
      },
    },
    fromMonth: 'Régul. {{month}}',
    fromEarlierMonths: 'Mois précédents',
    adjustmentLine: 'Régularisation de {{month}} : {{amounts}}',
    adjustmentHint:
      'Ceci a changé après la clôture de ce mois-là, et compte avec celui-ci.',
    weekTime: 'Semaine entière, trajets compris : {{time}}',
    weekTimeOfContract:
      'Semaine entière, trajets compris : {{time}}, pour un contrat de {{contract}}',
  },
  refusals: {
    month_closed: 'Ce mois est déjà clôturé.',
    earlier_month_open:
      'Les mois se clôturent dans l’ordre. Clôturez d’abord le précédent.',
    later_month_closed:
      'Un mois plus récent est déjà clôturé : celui-ci ne peut plus l’être.',
    entries_to_review:
      'Des pointages restent à vérifier. Acceptez-les ou corrigez-les d’abord.',
    clocks_open:
      'Un chrono tourne encore ou est en pause. Il faut d’abord l’arrêter ou le corriger.',
    figures_changed:
      'Ces heures viennent de changer. Vérifiez-les, puis validez de nouveau.',
    month_open: 'Ce mois est déjà ouvert.',
    not_latest_closed: 'Seul le dernier mois clôturé peut être rouvert.',
  },
  errorsByField: {
    weeklyMin: {
      invalid: 'Saisissez des heures, comme 20 ou 17,5.',
    },
    fullTimeWeeklyMin: {
      invalid: 'Saisissez des heures, comme 35 ou 37,5.',
    },
    soldMinPerMonth: {
      invalid: 'Saisissez des heures, comme 85 ou 86,5.',
    },
    travelGapMin: {
      invalid: 'Saisissez des minutes entières, comme 30.',
    },
    monthlyPriceCents: {
      invalid: 'Saisissez un montant, comme 2125,50.',
    },
    hourlyCostCents: {
      invalid: 'Saisissez un montant, comme 21,50.',
    },
  },
};
