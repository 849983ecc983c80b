export default {
  dateStyles: {
    weekdayFullName: 'dddd',
  },
  fieldNames: {
    monthlyRepeat: 'Day of the month',
  },
  repeats: {
    title: 'Repeat',
    kinds: {
      once: 'Once',
      weekly: 'Weekly',
      monthly: 'Monthly',
    },
    everyMonths_one: 'Every month',
    everyMonths_other: 'Every {{count}} months',
    dayNumber: 'Day {{day}}',
    shorterMonth: 'Or the last day of a shorter month',
    ordinals: {
      workday: {
        first: 'First {{weekday}}',
        second: 'Second {{weekday}}',
        third: 'Third {{weekday}}',
        fourth: 'Fourth {{weekday}}',
        last: 'Last {{weekday}}',
      },
      weekendDay: {
        first: 'First {{weekday}}',
        second: 'Second {{weekday}}',
        third: 'Third {{weekday}}',
        fourth: 'Fourth {{weekday}}',
        last: 'Last {{weekday}}',
      },
    },
    next: 'Next:',
    siteClosed: '(site closed)',
    noVisit: 'This series has no visit: it ends before its first matching day.',
    endNextDay: 'Ends next day at {{end}}',
    chooseSite: 'Choose a site',
    nobodyYet: 'No agent yet',
  },
};
