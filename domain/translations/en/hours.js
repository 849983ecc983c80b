export default {
  hours: {
    person: 'Person',
    week: 'Week',
    views: {
      people: 'People',
      sites: 'Sites',
      weeks: 'Weeks',
      visits: 'Visits',
    },
    columns: {
      staffNumber: 'Staff number',
      startedAt: 'Start',
      endedAt: 'End',
      plannedMin: 'Planned (min)',
      workedMin: 'Worked (min)',
      differenceMin: 'Difference (min)',
      workedHours: 'Worked (h)',
      recordedMin: 'Recorded (min)',
      flags: 'Flags',
      reason: 'Reason for correction',
      by: 'Corrected by',
    },
    flags: {
      off_crew: 'No longer assigned',
      cancelled: 'Work was cancelled',
      outside_times: 'Started on another day',
      stopped_by_other: 'Stopped by someone else',
      over_plan: 'Over 2 h above plan',
      left_running: 'Clock left running',
    },
  },
  fieldErrors: {
    period_too_long: 'Choose a period of a year at most.',
  },
};
