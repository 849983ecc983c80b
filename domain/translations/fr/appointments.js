export default {
  refusals: {
    appointment_closed: 'Ce rendez-vous est déjà terminé ou annulé.',
    appointment_moved:
      'Ce rendez-vous a été déplacé. Vérifiez le nouvel horaire et répondez à nouveau.',
  },
  notices: {
    appointment: {
      new: {
        title: 'Nouveau rendez-vous',
        body: 'Le {{day}} à {{time}}. Merci de le confirmer.',
      },
      moved: {
        title: 'Rendez-vous modifié',
        body: 'Le {{day}} à {{time}}. Vérifiez l’heure et le lieu, puis confirmez à nouveau.',
      },
      cancelled: {
        title: 'Rendez-vous annulé',
        body: 'Il était prévu le {{day}} à {{time}}.',
      },
      confirmed: {
        title: 'Rendez-vous confirmé',
        body: '{{person}} · {{day}} à {{time}}',
      },
      timeAsked: {
        title: 'Autre horaire demandé',
        body: '{{person}} ne peut pas venir le {{day}} à {{time}}.',
      },
      followUpDue: {
        title: 'Suivi à faire',
        body: '{{person}} · rendez-vous du {{day}}',
      },
      updated: {
        title: 'Détails du rendez-vous modifiés',
        body: 'Le {{day}} à {{time}}. L’heure et le lieu ne changent pas.',
      },
      followedUp: {
        title: 'Suivi du rendez-vous',
        body: 'Le rendez-vous du {{day}} a un nouveau bilan, une nouvelle note ou échéance.',
      },
      movedByLead: {
        title: 'Votre rendez-vous a été modifié',
        body: '{{person}} · {{day}} à {{time}}. Vérifiez l’heure et le lieu.',
      },
      cancelledByLead: {
        title: 'Votre rendez-vous a été annulé',
        body: '{{person}} · {{day}} à {{time}}',
      },
      updatedByLead: {
        title: 'Votre rendez-vous a été mis à jour',
        body: '{{person}} · rendez-vous du {{day}}',
      },
      timeKept: {
        title: 'L’horaire est maintenu',
        body: 'Le {{day}} à {{time}}. Merci de le confirmer.',
      },
      assigned: {
        title: 'Un rendez-vous vous est confié',
        body: '{{person}} · {{day}} à {{time}}',
      },
      reassigned: {
        title: 'Rendez-vous confié à quelqu’un d’autre',
        body: 'Le {{day}} à {{time}}. {{person}} n’est plus dans votre équipe.',
      },
      newOrganiser: {
        title: 'Votre rendez-vous change d’interlocuteur',
        body: 'Le {{day}} à {{time}}. L’heure et le lieu ne changent pas.',
      },
      several: {
        title: 'Vos rendez-vous ont changé',
        body: '{{count}} rendez-vous ont changé d’organisateur.',
      },
    },
  },
  calendar: {
    previous: 'Mois précédent',
    next: 'Mois suivant',
  },
  errorsByField: {
    outcome: {
      required: 'Notez la conclusion en quelques mots.',
    },
    timeRequest: {
      required: 'Indiquez le moment qui vous convient.',
    },
  },
  fieldNames: {
    at: 'Date et heure',
    durationMin: 'Durée',
    place: 'Lieu',
    notes: 'Notes',
    followUp: 'Suivi',
    followUpDue: 'Échéance',
    followUpDone: 'Suivi effectué',
    timeRequest: 'Horaire souhaité',
  },
  appointments: {
    appointment: 'Rendez-vous',
    new: 'Nouveau rendez-vous',
    edit: 'Modifier',
    save: 'Enregistrer',
    saved: 'Rendez-vous enregistré',
    search: 'Rechercher',
    none: 'Aucun rendez-vous pour l’instant',
    noneHint:
      'Les entretiens, formations et bilans s’affichent ici, avec leur suivi.',
    noneThatDay: 'Aucun rendez-vous ce jour-là',
    noneThatMonth: 'Aucun rendez-vous ce mois-là',
    noneUpcoming: 'Rien de prévu',
    upcoming: 'Prochains rendez-vous',
    earlier: 'Rendez-vous passés',
    previous: 'Rendez-vous précédent',
    next: 'Rendez-vous suivant',
    count_one: '{{count}} rendez-vous',
    count_other: '{{count}} rendez-vous',
    types: {
      interview: 'Entretien',
      training: 'Formation',
      review: 'Bilan',
    },
    states: {
      to_confirm: 'À confirmer',
      to_move: 'À déplacer',
      confirmed: 'Confirmé',
      done: 'Terminé',
      cancelled: 'Annulé',
      follow_up: 'Suivi en cours',
    },
    time: 'Heure',
    with: 'Avec {{person}}',
    clash: 'En même temps que {{name}}, {{slot}}.',
    absentThatDay: 'Cet agent est absent ce jour-là.',
    moveHint:
      'Si l’heure ou le lieu change, {{person}} devra confirmer à nouveau.',
    move: 'Déplacer',
    confirm: 'Confirmer',
    confirmed: 'Rendez-vous confirmé',
    anotherTime: 'Autre horaire',
    askAnotherTime: 'Demander un autre horaire',
    whenSuits: 'Quel moment vous conviendrait ?',
    timePresets: {
      earlier: 'Plus tôt ce jour-là',
      later: 'Plus tard ce jour-là',
      otherDay: 'Un autre jour',
    },
    sendRequest: 'Envoyer la demande',
    requestSaved: 'L’organisateur sera prévenu',
    timeRequested: 'Autre horaire demandé : « {{text}} »',
    cancel: 'Annuler le rendez-vous',
    cancelQuestion: 'Annuler ce rendez-vous ?',
    optionalReason: 'Motif (facultatif)',
    cancelPresets: {
      notNeeded: 'Plus nécessaire',
      agentAway: 'Agent indisponible',
      organiserAway: 'Organisateur indisponible',
    },
    cancelled: 'Rendez-vous annulé',
    whyCancelled: 'Motif de l’annulation',
    outcome: 'Conclusion',
    outcomeQuestion: 'Comment cela s’est-il passé ?',
    awaitingOutcome: 'Conclusion à noter',
    editOutcome: 'Modifier la conclusion',
    outcomeSaved: 'Conclusion enregistrée',
    markDone: 'Marquer comme terminé',
    scheduleNext: 'Planifier le suivant',
    visibleToAgent: 'Visible par l’agent',
    noNotes: 'Notez ce qui a été convenu, et quand refaire le point.',
    addNote: 'Ajouter une note',
    saveNote: 'Enregistrer la note',
    noteSaved: 'Note enregistrée',
    dueHint:
      'Facultative. Elle reste sur l’accueil tant qu’elle n’est pas cochée.',
    dueOn: 'Échéance : {{day}}',
    followUpDue: 'Suivi à faire',
    daysLate_one: '{{count}} j de retard',
    daysLate_other: '{{count}} j de retard',
    recentScores: 'Notes récentes',
  },
};
