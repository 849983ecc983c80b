export default {
  refusals: {
    edited_before_sharing:
      'Le contenu a été modifié depuis votre lecture. Relisez-le avant de le partager.',
  },
  fieldNames: {
    sharedWithClient: 'Partagé avec le client',
  },
  insights: {
    outcomes: {
      awaiting: 'En attente de confirmation',
    },
  },
  clientReports: {
    report: 'Bilan client',
    title: 'Bilans clients',
    summary: 'Le PDF mensuel de chaque site, et votre logo',
    alwaysIncluded:
      'Le client voit chaque passage avec ses horaires réels, la présence et les tâches, jamais le nom d’un agent.',
    tickHint: 'Tout ce qui suit reste privé, sauf ce que vous cochez.',
    nothingToTick:
      'Aucun rapport, contrôle, réclamation ou travail ponctuel à partager sur cette période.',
    clientSees: {
      reports: 'Le partage montre le titre, le texte et les photos.',
      'quality-checks':
        'Le partage montre la note, les remarques et les photos.',
      requests:
        'Le partage montre le texte, la photo et la reprise, jamais les commentaires.',
      interventions:
        'Le partage ajoute la description à la date et aux horaires.',
    },
    scannedCount_one: '{{count}} scanné',
    scannedCount_other: '{{count}} scannés',
    awaitingCount_one: '{{count}} passage à confirmer',
    awaitingCount_other: '{{count}} passages à confirmer',
    sitesHint:
      'Le ZIP contient un PDF par site, dans un dossier par client. Ouvrez un site pour choisir son contenu.',
    shareZip: 'Tout partager en ZIP',
    zipFile: 'Bilans clients (ZIP)',
    zipSummary: 'Un PDF par site, classé par client',
    zipTitle: 'Bilans clients {{month}}',
    progress: 'Sites prêts : {{done}} sur {{total}}',
    noClient: 'Sans client',
    logo: {
      title: 'Votre logo',
      hint: 'Imprimé à côté du nom de votre organisation sur les documents des clients.',
      choose: 'Choisir une image',
      remove: 'Retirer le logo',
      errors: {
        not_a_picture:
          'Ce fichier n’est pas une image lisible. Choisissez un fichier PNG, JPEG ou WebP.',
      },
    },
    proof: 'Preuve de passage',
    internal: 'Document interne. Non partagé avec le client.',
    plannedTime: 'Prévu',
    actualTime: 'Réel',
    presence: 'Présence',
    crewSize: 'Personnes',
    task: 'Tâche',
    tasks: 'Tâches',
    tasksDone: 'Tâches effectuées',
    andMore: 'et {{number}} de plus',
    complaints: 'Réclamations',
    reportedAt: 'Signalée le {{day}} à {{time}}',
    resolvedAt: 'Résolue le {{day}} à {{time}}',
    unresolved: 'En cours de traitement',
    before: 'Avant',
    after: 'Après',
  },
};
