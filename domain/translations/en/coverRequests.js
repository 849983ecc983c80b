export default {
  refusals: {
    already_covered: 'These visits no longer need cover.',
    cover_answered:
      'You have already answered. Call your supervisor to change that.',
  },
  notices: {
    assignment: {
      coverAsked: {
        title: 'Can you cover?',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} visits. The first: {{site}}, {{day}}, {{start}}–{{end}}',
      },
      coverAccepted: {
        title: '{{person}} will cover',
        body_one: '{{site}} · {{day}}, {{start}}–{{end}}',
        body_other: '{{count}} visits. The first: {{site}}, {{day}}',
      },
      coverDeclined: {
        title: '{{person}} cannot cover',
        body_one: 'To cover again: {{site}} · {{day}}, {{start}}–{{end}}',
        body_other:
          '{{count}} visits to cover again. The first: {{site}}, {{day}}',
      },
    },
  },
  sync: {
    entities: {
      'cover-requests': 'Cover',
    },
  },
  coverRequests: {
    title: 'Cover requests',
    accept: 'Yes, I’ll go',
    decline: 'I can’t',
    statuses: {
      asked: 'Asked, no answer yet',
      accepted: 'Accepted',
      declined: 'Declined',
    },
    answered: {
      accepted: 'You said yes',
      declined: 'You said no',
    },
    overlapping: 'Some of these visits overlap',
    lastingHint: 'For a lasting change, give their series to a successor.',
  },
  fieldNames: {
    absenteeId: 'In place of',
    visits: 'Visits',
  },
};
