export default {
  settings: {
    display: 'Affichage',
    account: 'Compte',
    themes: {
      system: 'Comme l’appareil',
      light: 'Clair',
      dark: 'Sombre',
    },
    widgetsShown: '{{shown}} sur {{total}}',
    widgetsHint:
      'Cochez ce que l’accueil affiche et réglez l’ordre avec les flèches. Vos autres appareils suivent.',
    moveUp: 'Monter : {{title}}',
    moveDown: 'Descendre : {{title}}',
    restoreWidgets: 'Rétablir l’accueil d’origine',
    pinsHint:
      'Les éléments épinglés sont des tuiles sur l’accueil, et passent en tête du menu Plus sur téléphone.',
    notificationsHint:
      'Une catégorie désactivée ne vous envoie rien, sur aucun appareil.',
    changePassword: 'Changer le mot de passe',
    currentPassword: 'Mot de passe actuel',
    passwordChanged: 'Mot de passe changé',
    otherDevicesSignOut:
      'Votre session reste ouverte ici. Vos autres appareils demanderont le nouveau mot de passe.',
    about: 'À propos',
    organization: 'Organisation',
    signedInAs: 'Identifiant',
    timeZone: 'Fuseau horaire du planning',
    server: 'Serveur',
    privacyPolicy: 'Politique de confidentialité',
    missingPermission: {
      notifications:
        'Ce téléphone bloque les notifications de l’application. Vous ne recevez ni alertes ni rappels.',
      alarms:
        'Les rappels peuvent avoir jusqu’à une heure de retard. Autorisez « Alarmes et rappels » pour les recevoir à l’heure.',
    },
    whoHoldsData:
      'Votre organisation conserve vos données sur ce serveur. Pour toute question ou pour de l’aide, adressez-vous à un responsable.',
  },
  fieldNames: {
    theme: 'Apparence',
    dashboardWidgets: 'Widgets de l’accueil',
    sidebarPins: 'Éléments épinglés',
    notifyCategories: 'Notifications',
  },
};
