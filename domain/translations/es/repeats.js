export default {
  dateStyles: {
    weekdayFullName: 'dddd',
  },
  fieldNames: {
    monthlyRepeat: 'Día del mes',
  },
  repeats: {
    title: 'Repetición',
    kinds: {
      once: 'Una vez',
      weekly: 'Semanal',
      monthly: 'Mensual',
    },
    everyMonths_one: 'Cada mes',
    everyMonths_other: 'Cada {{count}} meses',
    dayNumber: 'El día {{day}}',
    shorterMonth: 'O el último día de un mes más corto',
    ordinals: {
      workday: {
        first: 'Primer {{weekday}}',
        second: 'Segundo {{weekday}}',
        third: 'Tercer {{weekday}}',
        fourth: 'Cuarto {{weekday}}',
        last: 'Último {{weekday}}',
      },
      weekendDay: {
        first: 'Primer {{weekday}}',
        second: 'Segundo {{weekday}}',
        third: 'Tercer {{weekday}}',
        fourth: 'Cuarto {{weekday}}',
        last: 'Último {{weekday}}',
      },
    },
    next: 'Próximas:',
    siteClosed: '(centro cerrado)',
    noVisit:
      'Esta serie no tiene ninguna visita: termina antes del primer día previsto.',
    endNextDay: 'Termina al día siguiente a las {{end}}',
    chooseSite: 'Elegir un centro',
    nobodyYet: 'Aún sin agente',
  },
};
