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
    not_startable:
      'Vous ne pouvez annuler un passage que lorsque vous pouvez le démarrer. Voyez avec votre superviseur.',
    photo_or_reason:
      'Photographiez le résultat, ou indiquez ci-dessous pourquoi c’est impossible.',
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
  complaints: {
    complaint: 'Réclamation',
    complaints: 'Réclamations',
    new: 'Nouvelle réclamation',
    log: 'Saisir une réclamation client',
    fromIncident: 'En faire une réclamation client',
    logHint: 'Fixez une date, planifiez la reprise, prouvez le résultat',
    complainantHint: 'Un nom ou une fonction',
    save: 'Enregistrer',
    saved: 'Réclamation enregistrée',
    resolved: 'Réclamation résolue',
    close: 'Clôturer la réclamation',
    from: 'De\u00a0: {{name}}',
    previousText: 'Texte précédent\u00a0: {{text}}',
    overdue: 'En retard',
    overdueTitle: 'Réclamations en retard',
    overdueCount_one: '{{count}} en retard',
    overdueCount_other: '{{count}} en retard',
    open: 'Réclamations ouvertes',
    fixedIn: 'Corrigée en {{duration}}',
    lastFixedIn: 'La dernière corrigée en {{duration}}',
    shareProof: 'Partager la preuve',
    shareQuestion: 'Montrer ceci au client\u00a0?',
    shareHint:
      'Le client verra la réclamation, sa reprise et les photos que vous laissez activées. Les commentaires et les noms des agents restent privés.',
  },
  rework: {
    complete: 'Terminer la reprise',
    photoHint:
      'Photographiez le résultat, pour montrer que le problème est réglé.',
    reason: 'Pas de photo\u00a0? Dites pourquoi',
    reportTitle: 'Après la reprise',
    saved: 'Reprise enregistrée',
    beforeAndAfter: 'Avant et après',
    before: 'Avant',
    after: 'Après',
    noPhoto: 'Pas de photo',
  },
  reportActions: {
    hint: 'Votre superviseur est prévenu',
    count_one: '{{count}} rapport à traiter',
    count_other: '{{count}} rapports à traiter',
    waiting: 'Ce rapport demande une action et n’a pas encore été traité.',
    handle: 'Marquer comme traité',
    reopen: 'Rouvrir',
    cannotGetIn: 'Je ne peux pas entrer',
    cancelVisit: 'Annuler aussi ce passage',
    cancelVisitHint: 'Aucun temps n’est compté. Le titre sert de motif.',
  },
};
