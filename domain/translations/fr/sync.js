export default {
  sync: {
    states: {
      waiting: 'En attente d’envoi',
      deferred: 'Nouveaux essais en cours',
      failed: 'Non envoyé',
      changed: 'Modifié ailleurs',
      replaced: 'Modification remplacée',
      synced: 'Synchronisé',
    },
    offline: 'Hors ligne',
    waitingCount_one: '{{count}} modification en attente',
    waitingCount_other: '{{count}} modifications en attente',
    notSentCount_one: '{{count}} modification non envoyée',
    notSentCount_other: '{{count}} modifications non envoyées',
    now: 'Synchroniser',
    connection: {
      connecting: 'Connexion…',
      online: 'Vous êtes en ligne',
      offline: 'Vous êtes hors ligne',
    },
    lastSynced: 'Dernière synchronisation : {{when}}.',
    neverSynced: 'Pas encore de synchronisation.',
    workIsSafe: 'Votre travail est conservé sur cet appareil.',
    lastAttempt: 'Dernier essai : {{when}}',
    errorStatus: 'Erreur {{status}}',
    failures: {
      no_connection:
        'Le serveur est injoignable. Vérifiez votre réseau ou le Wi-Fi.',
      timeout:
        'Le serveur a mis trop de temps à répondre. Le réseau est peut-être faible.',
      unexpected_response:
        'La réponse ne vient pas de votre serveur. Ce Wi-Fi demande peut-être de s’identifier.',
      busy: 'Le serveur est occupé. L’application va bientôt réessayer.',
      server_error:
        'Le serveur a un problème. Si cela dure, prévenez votre responsable.',
      storage:
        'Cet appareil n’a pas pu enregistrer les dernières données. Libérez de l’espace.',
      app_error:
        'L’application a rencontré un problème. Si cela dure, fermez-la puis rouvrez-la.',
    },
    nothingWaiting: 'Tout votre travail est envoyé',
    nothingWaitingHint:
      'Ce que vous faites sans réseau attend ici, puis part tout seul au retour de la connexion.',
    stuck:
      'Cette modification ne passe pas, et les suivantes attendent. L’application continue d’essayer.',
    setAside: 'Déplacer vers « Non envoyé »',
    sendAgain: 'Renvoyer',
    discardChange: 'Supprimer cette modification ?',
    discardPhoto: 'Supprimer cette photo ?',
    discardWarning: 'Elle ne sera pas envoyée et ne pourra pas être récupérée.',
    discardForGood: 'Supprimer définitivement',
    discarded: 'Suppression effectuée',
    changedBy: '{{person}} a fait une modification après la vôtre ({{when}}).',
    changedElsewhere:
      'Une modification a été faite sur un autre appareil après celle-ci ({{when}}).',
    keepCurrent: 'Garder l’actuelle',
    useMine: 'Garder la mienne',
    replacedNote:
      'Votre modification est enregistrée, à la place d’une autre que vous n’aviez pas vue.',
    understood: 'Compris',
    whose: {
      mine: 'votre version',
      current: 'version actuelle',
      replaced: 'version remplacée',
    },
    deferrals: {
      server_error:
        'Le serveur échoue toujours sur cette modification. L’application réessaie toute seule.',
      restore:
        'Le serveur a été restauré depuis une sauvegarde. Cette modification attend qu’un autre appareil renvoie son travail.',
      blocked: 'Elle partira dès qu’une modification précédente sera passée.',
    },
    damaged: {
      title: 'Modification endommagée',
      write:
        'Cette modification a été endommagée sur cet appareil et ne peut pas être envoyée. Saisissez-la de nouveau.',
      photo:
        'Ses informations d’envoi ont été endommagées sur cet appareil. La photo elle-même est toujours là.',
    },
    addAgain: 'Ajouter de nouveau',
    photoReasons: {
      unlisted:
        'Le serveur n’attend plus cette photo. Elle est toujours sur cet appareil.',
      failed:
        'Son envoi a échoué plusieurs fois. Elle est toujours sur cet appareil.',
      missing:
        'Son fichier n’est plus sur cet appareil : elle ne peut pas être envoyée.',
    },
    itemCount_one: '{{count}} article',
    itemCount_other: '{{count}} articles',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
    yes: 'Oui',
    no: 'Non',
    empty: '(vide)',
    unknownRecord: 'Absent de cet appareil',
    entities: {
      organizations: 'Organisation',
      users: 'Compte',
      teams: 'Équipe',
      preferences: 'Réglages',
      sites: 'Site',
      sectors: 'Secteur',
      assignments: 'Affectation',
      'site-instructions': 'Consignes du site',
      interventions: 'Intervention',
      'work-times': 'Heures',
      reports: 'Rapport',
      'checklist-templates': 'Grille de contrôle',
      'quality-checks': 'Contrôle qualité',
      appointments: 'Rendez-vous',
      'catalogue-items': 'Article du catalogue',
      orders: 'Commande',
      requests: 'Demande',
      'deletion-requests': 'Suppression des données',
      photos: 'Photo',
      notifications: 'Notification',
    },
    actions: {
      started: 'Démarrage',
      in_progress: 'En cours',
      paused: 'Pause',
      done: 'Fin',
      cancelled: 'Annulation',
      approved: 'Validation',
      rejected: 'Refus',
      delivered: 'Livraison',
      resolved: 'Résolution',
      closed: 'Clôture',
      doneTasks: 'Tâches cochées',
      confirmed: 'Confirmation',
      timeRequest: 'Autre horaire demandé',
      followUp: 'Note de suivi',
      read: 'Lue',
      edited: 'Modification',
      deleted: 'Suppression',
      timeReply: 'Horaire maintenu',
      voided: 'Annulé',
    },
  },
  common: {
    showMore: 'Voir {{number}} de plus',
  },
  fieldNames: {
    startedAt: 'Début',
    endedAt: 'Fin',
    breakMin: 'Pause',
    reviewed: 'Acceptées',
    locale: 'Langue',
    cancelled: 'Annulation',
    cancelReason: 'Motif de l’annulation',
    on: 'Jour concerné',
    text: 'Texte',
    userId: 'Personne',
    outcome: 'Conclusion',
    confirmed: 'Confirmation',
  },
};
