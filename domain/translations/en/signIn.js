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
    useNewPassword:
      'The connection dropped while your password was being saved. Sign in with the new one: your unsent work is kept.',
    backToSignIn: 'Back to sign-in',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    signOutMessage: 'You will need a connection to sign in again.',
    unsentFieldWork_one:
      '{{count}} change to your time or reports is waiting. It goes by itself once this device is online.',
    unsentFieldWork_other:
      '{{count}} changes to your time and reports are waiting. They go by themselves once this device is online.',
    unsentWork_one:
      '{{count}} change has not been sent. It stays on this device, and is sent when you sign in here again.',
    unsentWork_other:
      '{{count}} changes have not been sent. They stay on this device, and are sent when you sign in here again.',
    forgot: 'Forgot your password?',
    askManager:
      'Ask a manager to reset it. They will give you a temporary password, and you will then choose your own.',
    howCodesWork:
      'We will send a code to the e-mail address or phone that your organisation has for you.',
    sendCode: 'Send a code',
    codeMayBeSent:
      'If this account has an e-mail address or a phone, a code is on its way. If none comes, ask a manager.',
    code: 'Code',
    askAgain: 'Ask for another code',
    codeSubject: 'Your Tidyround code',
    codeMessage:
      '{{code}} is your Tidyround code for choosing a new password. It lasts {{minutes}} minutes. Give it to nobody.',
  },
  refusals: {
    slip_used:
      'This slip was already used or replaced. Sign in with your password, or ask your manager for a new slip.',
    password_expired:
      'This temporary password has expired. Ask a manager for a new one.',
  },
  fieldErrors: {
    wrong_code: 'This code is wrong, or no longer valid.',
  },
  slips: {
    scan: 'Scan my slip',
    scanHint: 'Point the camera at the square code on your login slip.',
    scanErrors: {
      not_a_slip: 'This code is not a login slip.',
      other_server: 'This slip is for an address that cannot be used here.',
    },
    confirmTitle: 'Is this your slip?',
    confirmHint: 'Continue only if your organisation gave it to you.',
    confirm: 'Yes, continue',
  },
};
