export default {
  requests: {
    types: {
      complaint: 'Client complaint',
    },
  },
  fieldNames: {
    complainant: 'Who complained',
    dueOn: 'Fix by',
    needsAction: 'Needs action',
    handled: 'Handled',
  },
  fieldErrors: {
    not_an_incident: 'Only an incident or a complaint can have rework.',
    not_startable:
      'You can cancel a visit only while you can start it. Ask your supervisor.',
    photo_or_reason:
      'Take a photo of the result, or say below why there is none.',
  },
  notices: {
    intervention: {
      actionNeeded: {
        title: 'Report needs action',
        body: '{{person}} reported a problem.',
      },
      actionNeededAtSite: {
        title: 'Report needs action',
        body: '{{person}} · {{site}}',
      },
    },
  },
  complaints: {
    complaint: 'Complaint',
    complaints: 'Complaints',
    new: 'New complaint',
    log: 'Log a client complaint',
    fromIncident: 'Make it a client complaint',
    logHint: 'Set a date, plan the rework, prove the fix',
    complainantHint: 'A name or a role',
    save: 'Save complaint',
    saved: 'Complaint saved',
    resolved: 'Complaint resolved',
    close: 'Close complaint',
    from: 'From: {{name}}',
    previousText: 'Earlier text: {{text}}',
    overdue: 'Overdue',
    overdueTitle: 'Overdue complaints',
    overdueCount_one: '{{count}} overdue',
    overdueCount_other: '{{count}} overdue',
    open: 'Open complaints',
    fixedIn: 'Fixed in {{duration}}',
    lastFixedIn: 'Last one fixed in {{duration}}',
    shareProof: 'Share proof',
    shareQuestion: 'Show this to the client?',
    shareHint:
      'The client will see the complaint, its rework and the photos that you leave on. Comments and agents’ names stay private.',
  },
  rework: {
    complete: 'Complete rework',
    photoHint:
      'Take a photo of the result. It shows that the problem is fixed.',
    reason: 'No photo? Say why',
    reportTitle: 'After the rework',
    saved: 'Rework saved',
    beforeAndAfter: 'Before and after',
    before: 'Before',
    after: 'After',
    noPhoto: 'No photo',
  },
  reportActions: {
    hint: 'Your supervisor is notified',
    count_one: '{{count}} report needs action',
    count_other: '{{count}} reports need action',
    waiting: 'This needs action, and has not been handled yet.',
    handle: 'Mark handled',
    reopen: 'Reopen',
    cannotGetIn: 'I can’t get in',
    cancelVisit: 'Cancel this visit too',
    cancelVisitHint: 'No time is recorded. The title is the reason.',
  },
};
