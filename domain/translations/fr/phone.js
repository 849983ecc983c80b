export default {
  notices: {
    reminder: {
      visit: {
        title: 'Passage à {{time}}',
        body: '{{site}}',
      },
      appointment: {
        title: 'Rendez-vous à {{time}}',
        body: 'Avec {{person}}',
      },
      clock: {
        title: 'Votre chrono tourne toujours',
        body: '{{site}} : la fin était prévue à {{time}}.',
      },
    },
  },
  server: {
    title: 'Serveur',
    named: 'Serveur : {{host}}',
    why: 'Votre organisation vous donne cette adresse avec votre identifiant.',
    address: 'Adresse du serveur',
    use: 'Utiliser ce serveur',
  },
  fieldErrors: {
    not_an_address: 'Ce n’est pas une adresse de serveur.',
    not_https: 'Utilisez une adresse sécurisée, commençant par https://.',
    no_server:
      'Aucun serveur Tidyround ne répond ici. Vérifiez l’adresse et votre connexion.',
  },
  errorFallback: {
    screen: 'Cet écran a rencontré un problème',
    workIsSafe:
      'Votre travail et vos brouillons sont conservés sur cet appareil.',
    start: 'Tidyround n’a pas pu ouvrir ses données',
    startHint:
      'Rien n’a été supprimé. Libérez de l’espace ou redémarrez cet appareil, puis réessayez.',
  },
  phoneChannels: {
    assignment: 'Planning et passages',
    intervention: 'Interventions et chronos en cours',
    quality: 'Contrôles qualité',
    order: 'Commandes de fournitures',
    request: 'Demandes',
    appointment: 'Rendez-vous',
  },
};
