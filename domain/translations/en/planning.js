export default {
  fieldErrors: {
    end_not_after_start: 'The end must be after the start.',
    shift_too_long: 'A night shift lasts under 24 hours.',
    before_first_day: 'The last day cannot be before the first.',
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
    },
  },
};
