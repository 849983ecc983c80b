export default {
  fieldErrors: {
    end_not_after_start: 'The end must be after the start.',
    shift_too_long: 'A night shift lasts under 24 hours.',
    before_first_day: 'The last day cannot be before the first.',
    series_only: 'This changes with “This and following” only.',
    one_day_only: 'To move the following visits, change their weekdays.',
    day_is_past: 'Choose today or a later day.',
    no_visit: 'No visit is planned on this day.',
  },
  notices: {
    assignment: {
      new: {
        title: 'New assignment',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      several: {
        title: 'Your planning changed',
        body: '{{count}} assignments are new or changed.',
      },
      changed: {
        title: 'Assignment changed',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      changedFrom: {
        title: 'Assignment changed',
        body: '{{site}} · from {{day}}, {{start}}–{{end}}',
      },
      removed: {
        title: 'You were taken off a visit',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      removedFrom: {
        title: 'You were taken off an assignment',
        body: '{{site}} · from {{day}}, {{start}}–{{end}}',
      },
      cancelled: {
        title: 'Visit cancelled',
        body: '{{site}} · {{day}}, {{start}}–{{end}}',
      },
      cancelledFrom: {
        title: 'Assignment cancelled',
        body: '{{site}} · from {{day}}, {{start}}–{{end}}',
      },
      noStart: {
        title: 'No start received',
        body: '{{person}} · {{site}} · {{day}}, {{start}}',
      },
    },
  },
  refusals: {
    visit_started: 'This visit has started, so its plan stays as it is.',
    visit_past: 'This day has passed, so its plan stays as it is.',
  },
  planning: {
    instructions: 'Site instructions',
  },
};
