export default {
  requests: {
    types: {
      complaint: 'Réclamation client',
    },
  },
  fieldNames: {
    complainant: 'Auteur de la réclamation',
    dueOn: 'À corriger pour le',
    needsAction: 'À traiter',
    handled: 'Traité',
  },
  fieldErrors: {
    not_an_incident:
      'Seuls un incident ou une réclamation peuvent donner lieu à une reprise.',
  },
  notices: {
    intervention: {
      actionNeeded: {
        title: 'Rapport à traiter',
        body: '{{person}} a signalé un problème.',
      },
      actionNeededAtSite: {
        title: 'Rapport à traiter',
        body: '{{person}} · {{site}}',
      },
    },
  },
};
