export default {
  signIn: {
    title: 'Sign in',
    motto: 'Every site, every visit, signal or not.',
    accountsAreProvided: 'Your organisation provides your account.',
    password: 'Password',
    choosePassword: 'Choose your password',
    choosePasswordWhy:
      'The one you were given is temporary. Choose one that only you know.',
    newPassword: 'New password',
    passwordRule: '8 characters or more',
    savePassword: 'Save password',
    backToSignIn: 'Back to sign-in',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    signOutMessage: 'You will need a connection to sign in again.',
    unsentWork_one:
      '{{count}} change has not been sent. It stays on this device, and goes when you sign in here again.',
    unsentWork_other:
      '{{count}} changes have not been sent. They stay on this device, and go when you sign in here again.',
  },
};
