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
    backToSignIn: 'Retour à la connexion',
    signOut: 'Se déconnecter',
    signOutQuestion: 'Se déconnecter ?',
    signOutMessage: 'Il vous faudra du réseau pour vous reconnecter.',
    unsentWork_one:
      '{{count}} modification n’a pas été envoyée. Elle reste sur cet appareil et partira à votre prochaine connexion ici.',
    unsentWork_other:
      '{{count}} modifications n’ont pas été envoyées. Elles restent sur cet appareil et partiront à votre prochaine connexion ici.',
  },
};
