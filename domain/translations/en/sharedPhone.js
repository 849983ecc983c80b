export default {
  sharedPhone: {
    share: 'Share this phone',
    switchPerson: 'Switch person',
    whoIsWorking: 'Who is working?',
    tapYourName: 'Tap your name',
    notListed: 'My name is not here',
    addSomeone: 'Add someone',
    clockRunning: 'Clock running',
    enterPin: '{{name}}, enter your PIN',
    digitsEntered: 'Digits entered: {{entered}} of {{total}}',
    deleteDigit: 'Delete the last digit',
    wrongPin_one: 'Wrong PIN. {{count}} try left.',
    wrongPin_other: 'Wrong PIN. {{count}} tries left.',
    usePassword: 'Use my password',
    passwordReasons: {
      lead: 'Supervisors and managers use their password, which needs a connection.',
      no_pin:
        'You have no PIN yet. Use your password, with a connection, to choose one.',
      too_many_failures:
        'Five wrong PINs. Use your password, with a connection. Your work is kept.',
      offline_too_long:
        'This phone has been offline for 14 days. Use your password, with a connection. Your work is kept.',
    },
    yourPin: 'Your PIN',
    whyPin:
      'On a shared phone, each person opens their own work with a PIN, even with no signal.',
    choosePin: '{{name}}, choose 4 digits',
    repeatPin: 'Enter them again',
    pinsDiffer: 'The two PINs differ. Start again.',
    backToNames: 'Back to the names',
    removeFromPhone: 'Remove from this phone',
    removeQuestion: 'Remove {{name}}?',
    removeMessage:
      'Their times and reports are still sent. Other unsent work waits until they sign in here again, with their password.',
    remove: 'Remove',
    notice: 'Something is waiting for you in Tidyround.',
    forSomeoneElse: 'That notification is for someone else.',
  },
  refusals: {
    device_full:
      'Six agents already use this phone. One of them must sign out first.',
  },
};
