export default {
  refusals: {
    intervention_done: 'This intervention is already done.',
    intervention_cancelled: 'This intervention was cancelled.',
    intervention_moved: 'The intervention’s status does not allow this.',
  },
  fieldErrors: {
    work_begun: 'This cannot change once the work has started.',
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
      corrected: {
        title: 'Your hours were corrected',
        body: '{{site}} · {{day}} · by {{person}}',
      },
      several: {
        title: 'Your interventions changed',
        body: '{{count}} interventions are new or changed.',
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
    },
    taken: {
      start: 'Intervention started',
      pause: 'Pause recorded',
      resume: 'Intervention resumed',
      complete: 'Intervention completed',
      finish: 'Your time is recorded',
    },
    completeQuestion: 'Complete this intervention?',
    completeConfirm: 'Yes, complete',
    unticked_one: '{{count}} task is not ticked:',
    unticked_other: '{{count}} tasks are not ticked:',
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
  },
};
