export default {
  refusals: {
    appointment_closed: 'This appointment is already done or cancelled.',
    appointment_moved:
      'This appointment has moved. Check the new time and answer again.',
  },
  notices: {
    appointment: {
      new: {
        title: 'New appointment',
        body: '{{day}} at {{time}}. Please confirm it.',
      },
      moved: {
        title: 'Appointment changed',
        body: '{{day}} at {{time}}. Check the time and place, and confirm again.',
      },
      cancelled: {
        title: 'Appointment cancelled',
        body: 'It was on {{day}} at {{time}}.',
      },
      confirmed: {
        title: 'Appointment confirmed',
        body: '{{person}} · {{day}} at {{time}}',
      },
      timeAsked: {
        title: 'Another time requested',
        body: '{{person}} cannot come on {{day}} at {{time}}.',
      },
      followUpDue: {
        title: 'Follow-up due',
        body: '{{person}} · appointment of {{day}}',
      },
    },
  },
  calendar: {
    previous: 'Previous month',
    next: 'Next month',
  },
};
