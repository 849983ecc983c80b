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
};
