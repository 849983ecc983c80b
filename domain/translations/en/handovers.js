export default {
  fieldErrors: {
    same_person: 'Choose someone else.',
    account_disabled: 'This person’s account is disabled.',
  },
  notices: {
    assignment: {
      handedOver: {
        title: 'Your work was handed over',
        body_one: '{{count}} assignment leaves your planning from {{day}}.',
        body_other: '{{count}} assignments leave your planning from {{day}}.',
      },
      takenOver: {
        title: 'You take over from {{person}}',
        body_one: '{{count}} assignment is yours from {{day}}.',
        body_other: '{{count}} assignments are yours from {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      handovers: 'Handover',
      unavailabilities: 'Availability',
    },
  },
  fieldNames: {
    toUserId: 'To',
    exceptions: 'Exceptions',
  },
  errorsByField: {
    toUserId: {
      required: 'Choose who takes over.',
    },
  },
  handovers: {
    title: 'Hand over',
    save_one: 'Hand over {{count}} assignment',
    save_other: 'Hand over {{count}} assignments',
    saved: 'Work handed over',
    assignmentCount_one: '{{count}} assignment',
    assignmentCount_other: '{{count}} assignments',
    useCover:
      'A handover is permanent. For leave or sickness, use Cover: the visits then count as absence in payroll.',
    nobody: 'Nobody',
    nobodyHint: 'Visits left with no agent are to cover',
    hours: '{{name}} {{before}} → {{after}}',
    toCover: '{{number}} to cover',
    jobsFollow_one: '{{count}} open ad-hoc intervention follows.',
    jobsFollow_other: '{{count}} open ad-hoc interventions follow.',
    jobsToYou_one:
      '{{count}} open ad-hoc intervention comes to you, unless someone else is on it.',
    jobsToYou_other:
      '{{count}} open ad-hoc interventions come to you, unless someone else is on them.',
    nothing: 'This person has no work from this date.',
    startsToday:
      'Past visits stay as they are. The work changes hands from today.',
    leavingDate: 'Leaving date',
    noLeavingDate: 'None set',
    leavingHint:
      'Later visits are to cover. The account is disabled at noon on the next day.',
    leavingPast: 'This day has passed, so the account will be disabled today.',
    laterCount_one: '{{count}} assignment is still to hand over.',
    laterCount_other: '{{count}} assignments are still to hand over.',
  },
  availability: {
    title: 'Unavailable times',
    none: 'No days or hours ruled out',
    add: 'Add days or hours',
    allDay: 'All day',
    privacy: 'Only this person and their leads can see this.',
    noteExample: 'Second employer, classes…',
    deleteQuestion: 'Available again at these times?',
    lastDay: 'Last day {{day}}',
    absentOn: 'Absent on {{day}}',
    neverOnDay: 'Never available on {{weekday}}',
    neverInSlot: 'Never available on {{weekday}}, {{slot}}',
    warning: '{{name}}: {{reason}}.',
    otherDays_one: 'Also on {{count}} other day.',
    otherDays_other: 'Also on {{count}} other days.',
    manyOtherDays: 'Also on many other days.',
    perWeek: '{{hours}} a week',
    thatWeek: '{{hours}} that week',
    aboveContract:
      '{{name}} would have {{planned}} a week, on a contract of {{contract}}.',
  },
};
