export default {
  home: {
    nothingPlanned:
      'Rien n’est encore prévu pour vous : vos passages s’afficheront ici.',
    pinned: 'Épinglés',
    pin: 'Épingler {{title}}',
    unpin: 'Désépingler {{title}}',
    shortcuts: 'Raccourcis',
    customise: 'Personnaliser l’accueil',
    widgets: {
      assignments: 'Affectations du jour',
      interventions: 'Interventions ouvertes',
      orders: 'Commandes en attente',
      requests: 'Demandes ouvertes',
      quality: 'Dernières notes qualité',
      appointments: 'Prochains rendez-vous',
    },
  },
};
