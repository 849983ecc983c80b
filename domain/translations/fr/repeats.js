export default {
  dateStyles: {
    weekdayFullName: 'dddd',
  },
  fieldNames: {
    monthlyRepeat: 'Jour du mois',
  },
  repeats: {
    title: 'Répétition',
    kinds: {
      once: 'Une fois',
      weekly: 'Hebdo',
      monthly: 'Mensuel',
    },
    everyMonths_one: 'Chaque mois',
    everyMonths_other: 'Tous les {{count}} mois',
    dayNumber: 'Le {{day}} du mois',
    shorterMonth: 'Ou le dernier jour d’un mois plus court',
    ordinals: {
      workday: {
        first: 'Premier {{weekday}}',
        second: 'Deuxième {{weekday}}',
        third: 'Troisième {{weekday}}',
        fourth: 'Quatrième {{weekday}}',
        last: 'Dernier {{weekday}}',
      },
      weekendDay: {
        first: 'Premier {{weekday}}',
        second: 'Deuxième {{weekday}}',
        third: 'Troisième {{weekday}}',
        fourth: 'Quatrième {{weekday}}',
        last: 'Dernier {{weekday}}',
      },
    },
    next: 'Prochaines dates :',
    siteClosed: '(site fermé)',
    noVisit:
      'Cette série n’a aucun passage : elle se termine avant le premier jour prévu.',
    endNextDay: 'Finit le lendemain à {{end}}',
    chooseSite: 'Choisir un site',
    nobodyYet: 'Pas encore d’agent',
  },
};
