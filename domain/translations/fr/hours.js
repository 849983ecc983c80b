export default {
  hours: {
    person: 'Personne',
    week: 'Semaine',
    views: {
      people: 'Personnes',
      sites: 'Sites',
      weeks: 'Semaines',
      visits: 'Passages',
    },
    columns: {
      staffNumber: 'Matricule',
      startedAt: 'Début',
      endedAt: 'Fin',
      plannedMin: 'Prévu (min)',
      workedMin: 'Travaillé (min)',
      differenceMin: 'Écart (min)',
      workedHours: 'Travaillé (h)',
      recordedMin: 'Enregistré (min)',
      flags: 'Signalements',
      reason: 'Motif de la correction',
      by: 'Corrigé par',
    },
    flags: {
      off_crew: 'N’était plus affecté',
      cancelled: 'Travail annulé',
      outside_times: 'Démarré un autre jour',
      stopped_by_other: 'Arrêté par un tiers',
      over_plan: 'Plus de 2 h en trop',
      left_running: 'Chrono non arrêté',
    },
  },
  fieldErrors: {
    period_too_long: 'Choisissez une période d’un an au plus.',
  },
};
