export default {
  fieldNames: {
    inspectEveryDays: 'Days between checks',
    signature: 'Client’s signature',
  },
  fieldErrors: {
    not_drawn: 'Sign in the box first.',
    not_a_drawing: 'This signature cannot be read. Clear it and sign again.',
    too_detailed:
      'This signature has too many strokes. Clear it and sign again.',
    signed_and_declined: 'A client either signs or declines, not both.',
  },
  refusals: {
    check_signed: 'The client has already signed this check.',
  },
  inspections: {
    title: 'Check frequency',
    checks: 'Checks',
    due: 'Due {{number}}',
    search: 'Search sites',
    never: 'Never checked',
    every_one: 'Every day',
    every_other: 'Every {{count}} days',
    lastOn: 'Last on {{day}}',
    nextDue: 'Next due {{day}}',
    none: 'No site is due',
    noneHint: 'A site shows here a week before its next check.',
    unscheduled: 'Set how often this site is checked',
    intervalHint: 'From 1 to {{max}}. Leave it empty for no schedule.',
    saved: 'Check frequency saved',
  },
  signatures: {
    ask: 'Ask the client to sign',
    askAgain: 'Ask the client to sign again',
    name: 'Client’s name',
    signHere: 'Sign with a finger',
    sign: 'Sign',
    signed: 'Signed',
    declined: 'Declined to sign',
    editedSince: 'Edited since signing',
    signedVersion: 'Signed version',
  },
};
