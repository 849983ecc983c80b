export default {
  fieldNames: {
    title: 'Titre',
    body: 'Ce qui s’est passé',
  },
  reports: {
    report: 'Rapport',
    new: 'Nouveau rapport',
    edit: 'Modifier le rapport',
    save: 'Enregistrer',
    saved: 'Rapport enregistré',
    author: 'Auteur',
    search: 'Rechercher un rapport',
    none: 'Aucun rapport',
    noneHint:
      'Notez ce que vous constatez sur place, avec des photos. Cela fonctionne sans réseau.',
  },
  pdf: {
    page: 'Page {{page}} sur {{pages}}',
    missingGlyphs:
      '{{mark}} remplace un caractère impossible à imprimer ici. L’application affiche le texte complet.',
    address: 'Adresse',
    client: 'Client',
    share: 'Partager le PDF',
  },
};
