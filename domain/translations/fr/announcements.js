export default {
  menu: {
    Announcements: 'Annonces',
  },
  fieldNames: {
    translations: 'Traductions',
  },
  notices: {
    assignment: {
      announced: {
        title: 'Nouvelle annonce',
        body: 'De la part de {{person}}',
      },
      instructionsChanged: {
        title: 'Consignes modifiées',
        body: '{{site}}',
      },
      severalInstructions: {
        title: 'Consignes modifiées',
        body: '{{count}} modifications sur vos sites',
      },
    },
  },
  sync: {
    entities: {
      announcements: 'Annonce',
      'announcement-reads': 'Annonce comprise',
      'instruction-reads': 'Consignes lues',
    },
  },
  announcements: {
    announce: 'Annoncer',
    new: 'Nouvelle annonce',
    none: 'Aucune annonce pour l’instant',
    hint: 'Informez une équipe ou un site, et voyez qui a lu.',
    message: 'Message',
    messageHint:
      'Personne ne peut répondre. Mettez les codes d’accès dans les consignes du site.',
    recipients: 'Destinataires',
    personCount_one: '{{count}} personne',
    personCount_other: '{{count}} personnes',
    everyone: 'Tout le monde',
    ownAgents: 'Tous mes agents',
    anySite: 'Tous les sites',
    noRecipients: 'Aucun destinataire',
    noRecipientsHint:
      'Elle ne concerne personne pour l’instant. Toute personne ajoutée d’ici son dernier jour la recevra.',
    saved: 'Annonce enregistrée',
    heading: '{{addressee}} · par {{author}}',
    understood: 'Compris',
    until: 'Jusqu’au {{day}}',
    endedOn: 'Terminée le {{day}}',
    endedHeading: 'Terminées',
    readCount: 'Lue par {{readCount}} sur {{total}}',
    notRead: 'Non lue',
    readAt: 'Lue · {{time}}',
    end: 'Terminer maintenant',
    endQuestion: 'Terminer cette annonce ?',
    endHint: 'Ceux qui ne l’ont pas lue ne la verront plus.',
    ended: 'Annonce terminée',
  },
  instructions: {
    changed: 'Modifiées',
    removed: 'Ce site n’a plus de consignes.',
    outdated: 'À revoir',
    outdatedNote:
      'Suivez le texte ci-dessus. La traduction ci-dessous est plus ancienne et ses codes peuvent être faux.',
    translationsHint: 'Chaque agent lit sa langue, ou à défaut l’original.',
    removeTranslation: 'Retirer la traduction : {{languageName}}',
    originalChanged: 'L’original a changé.',
    stillRight: 'Toujours juste',
    outdatedWarning:
      'Non mis à jour : {{languageNames}}. Ses lecteurs verront d’abord l’original.',
  },
};
