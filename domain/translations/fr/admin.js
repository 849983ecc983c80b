export default {
  erasure: {
    formerName: 'Ancien salarié',
    mine: 'Supprimer mes données',
    how: 'Vous faites la demande, puis un responsable de votre organisation efface vos données. Votre compte fonctionne jusque-là.',
    ask: 'Demander la suppression',
    askTitle: 'Demander la suppression de vos données ?',
    askWarning:
      'Une fois la demande traitée, vous ne pourrez plus vous connecter. C’est irréversible.',
    send: 'Envoyer la demande',
    asked: 'Suppression demandée',
    awaitsManager: 'En attente d’un responsable',
    askedOn: 'Demandée le {{day}}',
    goes: {
      title: 'Ce qui est effacé',
      identity: 'Nom, identifiant, téléphone et e-mail',
      signIns:
        'Mot de passe, connexions, appareils, préférences et notifications',
      requests: 'Le texte et les photos des demandes',
      appointments: 'Les notes et conclusions des rendez-vous',
    },
    stays: {
      title: 'Ce qui reste, sous « Ancien salarié »',
      visits: 'Les passages, et les heures avec le matricule',
      work: 'Les rapports, contrôles qualité et commandes',
    },
    erasedText: 'Texte effacé',
  },
  refusals: {
    erased:
      'Les données de cette personne ont été effacées : plus rien n’est modifiable.',
    last_manager:
      'Le dernier responsable actif ne peut pas être effacé. Nommez d’abord un autre responsable.',
  },
  fieldErrors: {
    erased: 'Les données de cette personne sont déjà effacées.',
  },
  notices: {
    request: {
      deletionAsked: {
        title: 'Suppression de données demandée',
        body: 'Pour {{person}}. À traiter dans Administration.',
      },
    },
  },
  setup: {
    title: 'Préparez votre organisation',
    progress: 'Étapes terminées : {{done}} sur {{total}}',
    people: {
      title: 'Ajoutez votre personnel',
      hint: 'Chacun reçoit une fiche de connexion',
    },
    sites: {
      title: 'Ajoutez vos sites',
      hint: 'Avec leurs clients et leurs secteurs',
    },
    catalogue: {
      title: 'Listez vos fournitures',
      hint: 'Ce que les agents peuvent commander',
    },
    planning: {
      title: 'Planifiez la première semaine',
      hint: 'Qui intervient où, et quand',
    },
  },
  slips: {
    title_one: 'Fiche de connexion',
    title_other: 'Fiches de connexion',
    address: 'Adresse',
    login: 'Identifiant',
    password: 'Mot de passe provisoire',
    howTo:
      'Ouvrez l’application Tidyround, ou cette adresse dans un navigateur. Connectez-vous sous 7 jours, puis choisissez votre mot de passe.',
  },
};
