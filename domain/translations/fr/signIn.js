export default {
  signIn: {
    title: 'Se connecter',
    motto: 'Chaque site, chaque passage, avec ou sans réseau.',
    accountsAreProvided: 'Votre organisation vous fournit votre compte.',
    password: 'Mot de passe',
    choosePassword: 'Choisissez votre mot de passe',
    choosePasswordWhy:
      'Celui qu’on vous a remis est provisoire. Choisissez-en un que personne d’autre ne connaît.',
    newPassword: 'Nouveau mot de passe',
    passwordRule: '8 caractères ou plus',
    savePassword: 'Enregistrer le mot de passe',
    useNewPassword:
      'La connexion a été coupée pendant l’enregistrement du mot de passe. Connectez-vous avec le nouveau : votre travail non envoyé est conservé.',
    backToSignIn: 'Retour à la connexion',
    signOut: 'Se déconnecter',
    signOutQuestion: 'Se déconnecter ?',
    signOutMessage: 'Il vous faudra du réseau pour vous reconnecter.',
    unsentFieldWork_one:
      '{{count}} modification de vos heures ou rapports attend. Elle partira toute seule dès que cet appareil aura du réseau.',
    unsentFieldWork_other:
      '{{count}} modifications de vos heures et rapports attendent. Elles partiront toutes seules dès que cet appareil aura du réseau.',
    unsentWork_one:
      '{{count}} modification n’a pas été envoyée. Elle reste sur cet appareil et partira à votre prochaine connexion ici.',
    unsentWork_other:
      '{{count}} modifications n’ont pas été envoyées. Elles restent sur cet appareil et partiront à votre prochaine connexion ici.',
    forgot: 'Mot de passe oublié ?',
    askManager:
      'Demandez à un responsable de le réinitialiser. Vous recevrez un mot de passe provisoire, puis choisirez le vôtre.',
    howCodesWork:
      'Nous enverrons un code à l’adresse e-mail ou au téléphone connus de votre organisation.',
    sendCode: 'Envoyer un code',
    codeMayBeSent:
      'Si ce compte a une adresse e-mail ou un téléphone, un code est en route. Si rien n’arrive, adressez-vous à un responsable.',
    code: 'Code',
    askAgain: 'Demander un autre code',
    codeSubject: 'Votre code Tidyround',
    codeMessage:
      '{{code}} est votre code Tidyround pour choisir un nouveau mot de passe. Il est valable {{minutes}} minutes. Ne le donnez à personne.',
  },
  refusals: {
    slip_used:
      'Cette fiche a déjà servi ou a été remplacée. Connectez-vous avec votre mot de passe, ou demandez une nouvelle fiche.',
    password_expired:
      'Ce mot de passe provisoire a expiré. Demandez-en un autre à un responsable.',
  },
  fieldErrors: {
    wrong_code: 'Ce code est incorrect ou n’est plus valable.',
  },
  slips: {
    scan: 'Scanner ma fiche',
    scanHint: 'Visez le code carré de votre fiche de connexion.',
    scanErrors: {
      not_a_slip: 'Ce code n’est pas une fiche de connexion.',
      other_server: 'L’adresse de cette fiche n’est pas utilisable ici.',
    },
    confirmTitle: 'Est-ce votre fiche ?',
    confirmHint: 'Continuez seulement si votre organisation vous l’a remise.',
    confirm: 'Oui, continuer',
  },
};
