export default {
  sharedPhone: {
    share: 'Partager ce téléphone',
    switchPerson: 'Changer de personne',
    whoIsWorking: 'Qui travaille ?',
    tapYourName: 'Touchez votre nom',
    notListed: 'Mon nom n’y est pas',
    addSomeone: 'Ajouter quelqu’un',
    clockRunning: 'Chrono en cours',
    enterPin: '{{name}}, saisissez votre code PIN',
    digitsEntered: 'Chiffres saisis : {{entered}} sur {{total}}',
    deleteDigit: 'Effacer le dernier chiffre',
    wrongPin_one: 'Code PIN incorrect. Encore {{count}} essai.',
    wrongPin_other: 'Code PIN incorrect. Encore {{count}} essais.',
    usePassword: 'Utiliser mon mot de passe',
    passwordReasons: {
      lead: 'L’encadrement utilise son mot de passe, ce qui demande du réseau.',
      no_pin:
        'Vous n’avez pas encore de code PIN. Pour en choisir un, utilisez votre mot de passe, avec du réseau.',
      too_many_failures:
        'Cinq codes PIN incorrects. Utilisez votre mot de passe, avec du réseau. Votre travail est conservé.',
      offline_too_long:
        'Ce téléphone est hors ligne depuis 14 jours. Utilisez votre mot de passe, avec du réseau. Votre travail est conservé.',
    },
    yourPin: 'Votre code PIN',
    whyPin:
      'Sur un téléphone partagé, chacun ouvre son travail avec son code PIN, même sans réseau.',
    choosePin: '{{name}}, choisissez 4 chiffres',
    repeatPin: 'Saisissez-les à nouveau',
    pinsDiffer: 'Les deux codes PIN diffèrent. Recommencez.',
    backToNames: 'Retour aux noms',
    removeFromPhone: 'Retirer de ce téléphone',
    removeQuestion: 'Retirer {{name}} ?',
    removeMessage:
      'Ses heures et ses rapports seront quand même envoyés. Le reste attendra sa prochaine connexion ici, avec son mot de passe.',
    remove: 'Retirer',
    notice: 'Quelque chose vous attend dans Tidyround.',
    forSomeoneElse: 'Cette notification est pour quelqu’un d’autre.',
  },
  refusals: {
    device_full:
      'Six agents utilisent déjà ce téléphone. L’un d’eux doit d’abord se déconnecter.',
  },
};
