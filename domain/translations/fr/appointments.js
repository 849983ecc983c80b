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
    },
  },
  calendar: {
    previous: 'Mois précédent',
    next: 'Mois suivant',
  },
};
