export default {
  fieldNames: {
    title: 'Titre',
    body: 'Ce qui s’est passé',
    interventionId: 'Intervention liée',
  },
  reports: {
    report: 'Rapport',
    new: 'Nouveau rapport',
    edit: 'Modifier le rapport',
    save: 'Enregistrer',
    saved: 'Rapport enregistré',
    unfinished: 'Rapport inachevé',
    bodyHint: 'Qu’avez-vous constaté, et qu’avez-vous fait ?',
    author: 'Auteur',
    search: 'Rechercher un rapport',
    none: 'Aucun rapport',
    noneHint:
      'Notez ce que vous constatez sur place, avec des photos. Cela fonctionne sans réseau.',
    notLinked: 'Aucune intervention',
    linkElsewhere: 'Une intervention absente de cet appareil',
    suggestions: {
      done: 'Travail terminé',
      damage: 'Dégât constaté',
      leak: 'Fuite d’eau',
      noAccess: 'Accès impossible',
      supplies: 'Stock faible',
    },
    flagged: 'À vérifier',
    flags: {
      off_crew:
        'Son auteur avait été retiré de cette intervention à l’arrivée du rapport.',
      cancelled: 'Cette intervention était annulée à l’arrivée du rapport.',
    },
    earlierVersions: 'Versions précédentes',
    replacedAt: 'Remplacée : {{when}}',
    edited: 'Modifié',
  },
  pdf: {
    page: 'Page {{page}} sur {{pages}}',
    missingGlyphs:
      '{{mark}} remplace un caractère impossible à imprimer ici. L’application affiche le texte complet.',
    address: 'Adresse',
    client: 'Client',
    share: 'Partager le PDF',
  },
  notices: {
    intervention: {
      reportFlagged: {
        title: 'Rapport à vérifier',
        body: '{{person}} a fait un rapport à {{site}} alors que sa venue n’était plus prévue le {{day}}.',
      },
    },
  },
};
