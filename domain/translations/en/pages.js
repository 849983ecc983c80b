export default {
  menu: {
    Sites: 'Sites',
    People: 'People',
  },
  dateStyles: {
    monthName: 'MMMM',
  },
  pages: {
    tabs: {
      overview: 'Overview',
      history: 'History',
      instructions: 'Instructions',
      setup: 'Set-up',
      account: 'Details',
    },
    visitsIn: 'Visits in {{month}}',
    lastCheck: 'Last check',
    noChecks: 'No recent check',
    schedule: 'Schedule',
    noSchedule: 'Nothing is planned here. Add an assignment to begin.',
    perWeek: '{{time}} a week',
    crew: 'Crew',
    editInstructions: 'Edit the instructions',
    noInstructions: 'No instructions yet.',
    workedOf: 'Worked, of {{time}} planned',
    absence: 'Absence',
    absences: 'Absences',
    noAbsences: 'No recent or upcoming absences',
    appointment: 'Appointment',
    noAppointments: 'No recent or upcoming appointments',
    otherTeam:
      'This person is not in your teams. Their supervisor or a manager can see their week.',
    search: 'Search people, sites and clients',
    searchHint: 'Type a name, a client, an address or a staff number.',
  },
};
