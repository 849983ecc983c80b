export default {
  refusals: {
    intervention_done: 'This intervention is already done.',
    intervention_cancelled: 'This intervention was cancelled.',
    intervention_moved: 'The intervention’s status does not allow this.',
  },
  fieldErrors: {
    work_begun: 'This cannot change once the work has started.',
    too_early: 'This is more than 24 hours before the visit.',
    before_start: 'The end must not be before the start.',
    in_future: 'This time has not come yet.',
    over_a_day: 'One entry lasts 24 hours at most.',
  },
  notices: {
    intervention: {
      given: {
        title: 'New ad-hoc intervention',
        body: '{{site}} · due {{day}}',
      },
      withdrawn: {
        title: 'You were taken off an intervention',
        body: '{{site}} · {{day}}',
      },
      cancelled: {
        title: 'Intervention cancelled',
        body: '{{site}} · {{day}} · by {{person}}',
      },
      flagged: {
        title: 'Hours to review',
        body: '{{person}} · {{site}} · {{day}}',
      },
      pausedByLead: {
        title: 'Your time was paused',
        body: '{{site}} · {{day}} · by {{person}}',
      },
      resumedByLead: {
        title: 'Your time is running again',
        body: '{{site}} · {{day}} · by {{person}}',
      },
      stoppedByLead: {
        title: 'Your time was stopped',
        body: '{{site}} · {{day}} · by {{person}}',
      },
      offCrew: {
        title: 'Work by someone no longer assigned',
        body: '{{person}} · {{site}} · {{day}}',
      },
      corrected: {
        title: 'Your hours were corrected',
        body: '{{site}} · {{day}} · by {{person}}',
      },
      several: {
        title: 'Your interventions changed',
        body: '{{count}} interventions are new or changed.',
      },
      reworkDone: {
        title: 'Rework finished',
        body: '{{person}} · {{site}}',
      },
      changed: {
        title: 'Intervention changed',
        body: '{{site}} · {{day}}',
      },
    },
  },
  interventions: {
    statuses: {
      planned: 'Planned',
      in_progress: 'In progress',
      paused: 'Paused',
      done: 'Done',
      cancelled: 'Cancelled',
    },
    steps: {
      start: 'Start intervention',
      pause: 'Pause',
      resume: 'Resume',
      complete: 'Complete',
      finish: 'Finish my time',
      stopClocks: 'Stop remaining clocks',
    },
    taken: {
      stopClocks: 'Clocks stopped',
      start: 'Intervention started',
      pause: 'Pause recorded',
      resume: 'Intervention resumed',
      complete: 'Intervention completed',
      finish: 'Your time is recorded',
    },
    confirmations: {
      start: { title: 'Start it for the agents?', confirm: 'Yes, start' },
      pause: { title: 'Pause the crew’s time?', confirm: 'Yes, pause' },
      complete: {
        title: 'Complete this intervention?',
        confirm: 'Yes, complete',
      },
      finish: { title: 'Finish your time now?', confirm: 'Yes, finish now' },
      stopClocks: { title: 'Stop the remaining clocks?', confirm: 'Yes, stop' },
    },
    pausesClocks:
      'This pauses the time of {{names}}, tells them and flags it for review.',
    replacesLeadStop:
      'Your time was stopped for you. It will count until now instead, so confirm only if you kept working.',
    leadInterruptions: {
      pause:
        '{{name}} paused your time ({{when}}). Resume when you go back to work.',
      stop: '{{name}} stopped your time ({{when}}). If you are still working, finish your time when you leave.',
    },
    lateStartHint:
      'This intervention is closed, but you can still record your own time.',
    noOwnTime: 'You have recorded no time',
    countedElsewhere: '{{time}} is counted on other work at the same time.',
    acceptedBy: 'Accepted by {{name}} ({{when}})',
    startForCrewHint:
      'This changes the status and records no time: agents start their own. The plan of started work cannot be changed.',
    unticked_one: '{{count}} task is not ticked.',
    unticked_other: '{{count}} tasks are not ticked.',
    allTicked: 'Every task is ticked.',
    othersGoOn:
      'Still at work: {{names}}. Each person finishes their own time.',
    stopsClocks: 'This stops the time of {{names}} and flags it for review.',
    handover: {
      title: 'Your time is running elsewhere',
      pause: 'Pause it and start here',
      complete: 'Complete it and start here',
      finish: 'Finish my time and start here',
    },
    intervention: 'Intervention',
    counts: {
      in_progress: '{{total}} in progress',
      paused: '{{total}} paused',
      planned: '{{total}} to do',
    },
    open: 'Open',
    search: 'Site, agent or description',
    none: 'No interventions yet',
    noneOpen: 'Nothing is open',
    noneHint:
      'Visits show here once they are started. For unplanned work, add an ad-hoc intervention.',
    adHoc: 'Ad-hoc intervention',
    new: 'New ad-hoc intervention',
    edit: 'Edit intervention',
    saved: 'Intervention saved',
    startNow: 'Start now',
    myself: 'Myself',
    descriptionHint: 'What needs doing?',
    dueDate: 'Due date',
    due: 'Due {{day}}',
    overdue: 'Overdue',
    olderOffline: 'The times and reports of older work need a connection.',
    cancelledFor: 'Cancelled: {{reason}}',
    finishHint:
      'This intervention is closed, but your own time is still open. Finish it when you leave.',
    cancel: 'Cancel intervention',
    cancelQuestion: 'Why is it cancelled?',
    reasons: {
      noAccess: 'No access to the site',
      siteClosed: 'Site closed',
      clientAsked: 'The client asked',
      noEquipment: 'Equipment missing',
    },
    openVisit: 'See the assignment',
    checkWork: 'New quality check',
    rework: 'Rework after a quality check',
    tasksDone: '{{done}} of {{total}}',
    notTicked: 'Not ticked',
    timeline: 'Timeline',
    events: {
      created: 'Created',
      start: 'Started',
      pause: 'Paused',
      resume: 'Resumed',
      stop: 'Time finished',
      done: 'Completed',
      cancelled: 'Cancelled',
    },
    addReport: 'Add report',
    crewTime: 'Time by person',
    formTitle: 'Ad-hoc intervention',
  },
  fieldNames: {
    doneTasks: 'Tasks',
  },
};
