export default {
  dateStyles: {
    weekdayFullName: 'dddd',
  },
  fieldNames: {
    monthlyRepeat: 'اليوم من الشهر',
  },
  repeats: {
    title: 'التكرار',
    kinds: {
      once: 'مرة واحدة',
      weekly: 'أسبوعيًا',
      monthly: 'شهريًا',
    },
    everyMonths_zero: 'كل {{count}} أشهر',
    everyMonths_one: 'كل شهر',
    everyMonths_two: 'كل شهرين',
    everyMonths_few: 'كل {{count}} أشهر',
    everyMonths_many: 'كل {{count}} شهرًا',
    everyMonths_other: 'كل {{count}} شهر',
    dayNumber: 'اليوم {{day}}',
    shorterMonth: 'أو آخر يوم في الشهر الأقصر',
    ordinals: {
      workday: {
        first: '{{weekday}} في الأسبوع الأول',
        second: '{{weekday}} في الأسبوع الثاني',
        third: '{{weekday}} في الأسبوع الثالث',
        fourth: '{{weekday}} في الأسبوع الرابع',
        last: '{{weekday}} في الأسبوع الأخير',
      },
      weekendDay: {
        first: '{{weekday}} في الأسبوع الأول',
        second: '{{weekday}} في الأسبوع الثاني',
        third: '{{weekday}} في الأسبوع الثالث',
        fourth: '{{weekday}} في الأسبوع الرابع',
        last: '{{weekday}} في الأسبوع الأخير',
      },
    },
    next: 'التالي:',
    siteClosed: '(الموقع مغلق)',
    noVisit: 'ليس في هذه السلسلة زيارة: تنتهي قبل أول يوم مطابق.',
    endNextDay: 'ينتهي في اليوم التالي الساعة {{end}}',
    chooseSite: 'اختر موقعًا',
    nobodyYet: 'لا عامل بعد',
  },
};
