export default {
  dateStyles: {
    weekdayFullName: 'dddd',
  },
  fieldNames: {
    monthlyRepeat: 'Dia do mês',
  },
  repeats: {
    title: 'Repetição',
    kinds: {
      once: 'Uma vez',
      weekly: 'Semanal',
      monthly: 'Mensal',
    },
    everyMonths_one: 'Todos os meses',
    everyMonths_other: 'A cada {{count}} meses',
    dayNumber: 'Dia {{day}}',
    shorterMonth: 'Ou o último dia de um mês mais curto',
    ordinals: {
      workday: {
        first: 'Primeira {{weekday}}',
        second: 'Segunda {{weekday}}',
        third: 'Terceira {{weekday}}',
        fourth: 'Quarta {{weekday}}',
        last: 'Última {{weekday}}',
      },
      weekendDay: {
        first: 'Primeiro {{weekday}}',
        second: 'Segundo {{weekday}}',
        third: 'Terceiro {{weekday}}',
        fourth: 'Quarto {{weekday}}',
        last: 'Último {{weekday}}',
      },
    },
    next: 'Próximas:',
    siteClosed: '(local fechado)',
    noVisit:
      'Esta série não tem nenhuma visita: termina antes do primeiro dia previsto.',
    endNextDay: 'Termina no dia seguinte às {{end}}',
    chooseSite: 'Escolher um local',
    nobodyYet: 'Ainda sem agente',
  },
};
