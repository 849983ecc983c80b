export default {
  quality: {
    scoreOf: 'Note de {{score}} sur 100',
    noScore: 'Pas encore de note',
    standard: {
      floors: 'Sols',
      surfaces: 'Bureaux et surfaces',
      washrooms: 'Sanitaires',
      bins: 'Corbeilles et déchets',
      glass: 'Vitres et miroirs',
      dust: 'Poussière et toiles d’araignée',
      supplies: 'Savon et papier réapprovisionnés',
      equipment: 'Matériel rangé',
    },
  },
  fieldNames: {
    labels: 'Points de contrôle',
  },
  fieldErrors: {
    has_template: 'Il existe déjà une grille ici. Modifiez-la.',
  },
  notices: {
    quality: {
      new: {
        title: 'Nouveau contrôle qualité',
        body: '{{site}} · {{day}} : {{score}} sur 100',
      },
      changed: {
        title: 'Note de qualité corrigée',
        body: '{{site}} · {{day}} : désormais {{score}} sur 100',
      },
    },
  },
};
