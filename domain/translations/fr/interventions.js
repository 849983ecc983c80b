export default {
  refusals: {
    intervention_done: 'Cette intervention est déjà terminée.',
    intervention_cancelled: 'Cette intervention a été annulée.',
    intervention_moved: 'Le statut de l’intervention ne le permet pas.',
  },
  fieldErrors: {
    work_begun: 'Ce champ ne peut plus changer une fois le travail commencé.',
    too_early: 'C’est plus de 24 heures avant le passage.',
    before_start: 'La fin ne peut pas précéder le début.',
    in_future: 'Cette heure n’est pas encore passée.',
    over_a_day: 'Un pointage dure 24 heures au plus.',
  },
  notices: {
    intervention: {
      given: {
        title: 'Intervention ponctuelle',
        body: '{{site}} · pour le {{day}}',
      },
      withdrawn: {
        title: 'Une intervention vous a été retirée',
        body: '{{site}} · {{day}}',
      },
      cancelled: {
        title: 'Intervention annulée',
        body: '{{site}} · {{day}} · par {{person}}',
      },
      flagged: {
        title: 'Heures à vérifier',
        body: '{{person}} · {{site}} · {{day}}',
      },
      pausedByLead: {
        title: 'Votre temps a été mis en pause',
        body: '{{site}} · {{day}} · par {{person}}',
      },
      resumedByLead: {
        title: 'Votre temps a repris',
        body: '{{site}} · {{day}} · par {{person}}',
      },
      stoppedByLead: {
        title: 'Votre temps a été arrêté',
        body: '{{site}} · {{day}} · par {{person}}',
      },
      offCrew: {
        title: 'Travail d’une personne qui n’est plus affectée',
        body: '{{person}} · {{site}} · {{day}}',
      },
      corrected: {
        title: 'Vos heures ont été corrigées',
        body: '{{site}} · {{day}} · par {{person}}',
      },
      several: {
        title: 'Vos interventions ont changé',
        body: '{{count}} interventions sont nouvelles ou modifiées.',
      },
      reworkDone: {
        title: 'Reprise terminée',
        body: '{{person}} · {{site}}',
      },
      changed: {
        title: 'Intervention modifiée',
        body: '{{site}} · {{day}}',
      },
    },
  },
  interventions: {
    statuses: {
      planned: 'Planifiée',
      in_progress: 'En cours',
      paused: 'En pause',
      done: 'Terminée',
      cancelled: 'Annulée',
    },
    steps: {
      start: 'Démarrer l’intervention',
      pause: 'Pause',
      resume: 'Reprendre',
      complete: 'Terminer',
      finish: 'Finir mon temps',
      stopClocks: 'Arrêter les chronos',
    },
    taken: {
      stopClocks: 'Chronos arrêtés',
      start: 'Intervention démarrée',
      pause: 'Pause enregistrée',
      resume: 'Intervention reprise',
      complete: 'Intervention terminée',
      finish: 'Votre temps est enregistré',
    },
    confirmations: {
      start: { title: 'Démarrer pour les agents ?', confirm: 'Oui, démarrer' },
      pause: {
        title: 'Mettre l’équipe en pause ?',
        confirm: 'Oui, mettre en pause',
      },
      complete: {
        title: 'Terminer cette intervention ?',
        confirm: 'Oui, terminer',
      },
      finish: {
        title: 'Finir votre temps maintenant ?',
        confirm: 'Oui, finir',
      },
      stopClocks: {
        title: 'Arrêter les chronos ?',
        confirm: 'Oui, arrêter',
      },
    },
    pausesClocks:
      'Le temps de {{names}} sera mis en pause et signalé à vérifier. L’équipe est prévenue.',
    replacesLeadStop:
      'Votre temps a été arrêté pour vous. Il comptera jusqu’à maintenant : confirmez seulement si vous avez continué à travailler.',
    leadInterruptions: {
      pause:
        '{{name}} a mis votre temps en pause ({{when}}). Reprenez quand vous vous remettez au travail.',
      stop: '{{name}} a arrêté votre temps ({{when}}). Si vous travaillez encore, finissez votre temps en partant.',
    },
    lateStartHint:
      'Cette intervention est clôturée, mais vous pouvez encore enregistrer votre temps.',
    noOwnTime: 'Vous n’avez enregistré aucun temps',
    countedElsewhere:
      'Déjà compté sur un autre travail au même moment : {{time}}.',
    acceptedBy: 'Accepté par {{name}} ({{when}})',
    startForCrewHint:
      'Le statut change, mais aucun temps n’est compté : chaque agent démarre le sien. Un travail commencé ne peut plus être replanifié.',
    unticked_one: '{{count}} tâche n’est pas cochée.',
    unticked_other: '{{count}} tâches ne sont pas cochées.',
    allTicked: 'Toutes les tâches sont cochées.',
    othersGoOn: 'Encore au travail : {{names}}. Chacun finit son propre temps.',
    stopsClocks: 'Le temps de {{names}} sera arrêté et signalé à vérifier.',
    handover: {
      title: 'Votre chrono tourne ailleurs',
      pause: 'Mettre en pause et démarrer ici',
      complete: 'Terminer et démarrer ici',
      finish: 'Finir mon temps et démarrer ici',
    },
    intervention: 'Intervention',
    counts: {
      in_progress: '{{total}} en cours',
      paused: '{{total}} en pause',
      planned: '{{total}} à faire',
    },
    open: 'Ouvertes',
    search: 'Site, agent ou description',
    none: 'Aucune intervention pour l’instant',
    noneOpen: 'Rien en cours',
    noneHint:
      'Les passages apparaissent ici une fois démarrés. Pour un imprévu, ajoutez une intervention ponctuelle.',
    adHoc: 'Intervention',
    new: 'Nouvelle intervention ponctuelle',
    edit: 'Modifier l’intervention',
    saved: 'Intervention enregistrée',
    startNow: 'Démarrer',
    myself: 'Moi-même',
    descriptionHint: 'Que faut-il faire ?',
    dueDate: 'Échéance',
    due: 'Échéance : {{day}}',
    overdue: 'En retard',
    olderOffline:
      'Les temps et les rapports plus anciens nécessitent une connexion.',
    cancelledFor: 'Annulée : {{reason}}',
    finishHint:
      'Cette intervention est clôturée, mais votre temps reste ouvert. Finissez-le en partant.',
    cancel: 'Annuler l’intervention',
    cancelQuestion: 'Pourquoi l’annuler ?',
    reasons: {
      noAccess: 'Pas d’accès au site',
      siteClosed: 'Site fermé',
      clientAsked: 'À la demande du client',
      noEquipment: 'Matériel manquant',
    },
    openVisit: 'Voir l’affectation',
    checkWork: 'Nouveau contrôle qualité',
    rework: 'Reprise après un contrôle qualité',
    tasksDone: '{{done}} sur {{total}}',
    notTicked: 'Non cochée',
    timeline: 'Chronologie',
    events: {
      created: 'Créée',
      start: 'Démarrée',
      pause: 'Pause',
      resume: 'Fin de pause',
      stop: 'Fin du temps',
      done: 'Terminée',
      cancelled: 'Annulée',
    },
    addReport: 'Ajouter un rapport',
    crewTime: 'Temps par personne',
    formTitle: 'Intervention ponctuelle',
  },
  fieldNames: {
    doneTasks: 'Tâches',
  },
};
