export default {
  refusals: {
    intervention_done: 'This intervention is already done.',
    intervention_cancelled: 'This intervention was cancelled.',
    intervention_moved: 'The intervention’s status does not allow this.',
  },
  fieldErrors: {
    not_a_visit_day: 'The assignment has no visit on this day.',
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
};
