export default {
  fieldErrors: {
    holiday_exists: 'هذا اليوم عطلة من قبل.',
  },
  notices: {
    assignment: {
      siteClosed: {
        title: 'الموقع مغلق',
        body_zero:
          'تم إلغاء {{count}} زيارات من زياراتك. الأولى: {{site}}، {{day}}.',
        body_one: 'تم إلغاء زيارة واحدة من زياراتك: {{site}}، {{day}}.',
        body_two: 'تم إلغاء زيارتين من زياراتك. الأولى: {{site}}، {{day}}.',
        body_few:
          'تم إلغاء {{count}} زيارات من زياراتك. الأولى: {{site}}، {{day}}.',
        body_many:
          'تم إلغاء {{count}} زيارة من زياراتك. الأولى: {{site}}، {{day}}.',
        body_other:
          'تم إلغاء {{count}} زيارة من زياراتك. الأولى: {{site}}، {{day}}.',
      },
      siteReopened: {
        title: 'أُعيد فتح الموقع',
        body_zero:
          'تمت استعادة {{count}} زيارات من زياراتك. الأولى: {{site}}، {{day}}.',
        body_one: 'تمت استعادة زيارة واحدة من زياراتك: {{site}}، {{day}}.',
        body_two: 'تمت استعادة زيارتين من زياراتك. الأولى: {{site}}، {{day}}.',
        body_few:
          'تمت استعادة {{count}} زيارات من زياراتك. الأولى: {{site}}، {{day}}.',
        body_many:
          'تمت استعادة {{count}} زيارة من زياراتك. الأولى: {{site}}، {{day}}.',
        body_other:
          'تمت استعادة {{count}} زيارة من زياراتك. الأولى: {{site}}، {{day}}.',
      },
    },
  },
  sync: {
    entities: {
      closures: 'إغلاق',
      holidays: 'عطلة رسمية',
    },
  },
  admin: {
    groups: {
      calendar: 'التقويم',
    },
    closures: {
      title: 'الإغلاقات',
      summary: 'الأيام التي يُغلق فيها الموقع',
    },
    holidays: {
      title: 'العطل الرسمية',
      summary: 'القائمة والمواقع التي تُغلق',
    },
  },
  fieldNames: {
    siteIds: 'المواقع',
    closedOnHolidays: 'مغلق في العطل الرسمية',
  },
  errorsByField: {
    siteIds: {
      required: 'اختر موقعًا واحدًا على الأقل.',
    },
  },
  closures: {
    new: 'إغلاق جديد',
    save: 'حفظ الإغلاق',
    saved: 'تم حفظ الإغلاق',
    none: 'لا يوجد إغلاق مخطَّط',
    hint: 'في يوم الإغلاق تُلغى الزيارات الأسبوعية، وتنتظر الشهرية تاريخًا جديدًا.',
    past: 'السابقة',
    siteCount_zero: '{{count}} مواقع',
    siteCount_one: 'موقع واحد',
    siteCount_two: 'موقعان',
    siteCount_few: '{{count}} مواقع',
    siteCount_many: '{{count}} موقعًا',
    siteCount_other: '{{count}} موقع',
    reasons: {
      annual: 'إغلاق سنوي',
      works: 'أشغال في المبنى',
      school: 'عطلة مدرسية',
    },
    effects: {
      closed_zero: 'سيتم إلغاء {{count}} زيارات من الزيارات الأسبوعية.',
      closed_one: 'سيتم إلغاء زيارة واحدة من الزيارات الأسبوعية.',
      closed_two: 'سيتم إلغاء زيارتين من الزيارات الأسبوعية.',
      closed_few: 'سيتم إلغاء {{count}} زيارات من الزيارات الأسبوعية.',
      closed_many: 'سيتم إلغاء {{count}} زيارة من الزيارات الأسبوعية.',
      closed_other: 'سيتم إلغاء {{count}} زيارة من الزيارات الأسبوعية.',
      to_reschedule_zero:
        'يلزم تغيير تاريخ {{count}} زيارات من الزيارات الشهرية.',
      to_reschedule_one: 'يلزم تغيير تاريخ زيارة واحدة من الزيارات الشهرية.',
      to_reschedule_two: 'يلزم تغيير تاريخ زيارتين من الزيارات الشهرية.',
      to_reschedule_few:
        'يلزم تغيير تاريخ {{count}} زيارات من الزيارات الشهرية.',
      to_reschedule_many:
        'يلزم تغيير تاريخ {{count}} زيارة من الزيارات الشهرية.',
      to_reschedule_other:
        'يلزم تغيير تاريخ {{count}} زيارة من الزيارات الشهرية.',
      standing_zero:
        'تبقى في هذه الأيام {{count}} زيارات من الزيارات المنفردة أو المنقولة.',
      standing_one:
        'تبقى في هذه الأيام زيارة واحدة من الزيارات المنفردة أو المنقولة.',
      standing_two:
        'تبقى في هذه الأيام زيارتان من الزيارات المنفردة أو المنقولة.',
      standing_few:
        'تبقى في هذه الأيام {{count}} زيارات من الزيارات المنفردة أو المنقولة.',
      standing_many:
        'تبقى في هذه الأيام {{count}} زيارة من الزيارات المنفردة أو المنقولة.',
      standing_other:
        'تبقى في هذه الأيام {{count}} زيارة من الزيارات المنفردة أو المنقولة.',
    },
    delete: 'حذف',
    deleted: 'تم الحذف',
    deleteQuestion: 'هل تحذف هذا الإغلاق؟',
    deleteHint: 'تعود زياراته. وما مضى منها دون عمل يُحتسب فائتًا.',
    closedOn: 'الموقع مغلق في {{day}} ({{reason}}).',
    visitClosed: 'الموقع مغلق ({{reason}})، فلا توجد زيارة.',
    visitOwed: 'الموقع مغلق ({{reason}}). تحتاج هذه الزيارة إلى تاريخ جديد.',
    visitStands:
      'الموقع مغلق في هذا اليوم ({{reason}})، لكن هذه الزيارة قائمة.',
    reschedule: 'اختيار تاريخ جديد',
    archiveHint:
      'أوقفه للأرشفة. تنتهي سلاسله ولن يظهر في النماذج. يبقى سجله وزياراته المنفردة.',
    archiveWarning_zero: 'تُنهي الأرشفة اليوم {{count}} سلاسل في هذا الموقع.',
    archiveWarning_one: 'تُنهي الأرشفة اليوم سلسلة واحدة في هذا الموقع.',
    archiveWarning_two: 'تُنهي الأرشفة اليوم سلسلتين في هذا الموقع.',
    archiveWarning_few: 'تُنهي الأرشفة اليوم {{count}} سلاسل في هذا الموقع.',
    archiveWarning_many: 'تُنهي الأرشفة اليوم {{count}} سلسلة في هذا الموقع.',
    archiveWarning_other: 'تُنهي الأرشفة اليوم {{count}} سلسلة في هذا الموقع.',
    archiveEndsTerms: 'تنتهي شروطه في {{day}}.',
  },
  holidays: {
    new: 'عطلة رسمية جديدة',
    none: 'لا توجد عطلة قادمة في القائمة',
    add: 'إضافة',
    addCount_zero: 'إضافة {{count}} عطل',
    addCount_one: 'إضافة عطلة واحدة',
    addCount_two: 'إضافة عطلتين',
    addCount_few: 'إضافة {{count}} عطل',
    addCount_many: 'إضافة {{count}} عطلة',
    addCount_other: 'إضافة {{count}} عطلة',
    fill: 'إضافة عطل بلد',
    fillHint: 'اختر بلدًا لإضافة عطله لسنة كاملة.',
    country: 'البلد',
    region: 'المنطقة',
    wholeCountry: 'البلد بأكمله',
    year: 'السنة',
    listed: 'مُدرجة',
    credit: 'التواريخ من مشروع date-holidays، برخصة CC BY-SA 3.0',
    closingSites: 'المواقع التي تُغلق',
    closingCount: '{{closing}} من {{total}}. البقية تعمل في العطل.',
    deleteQuestion: 'هل تحذف هذه العطلة؟',
    deleteHint: 'تصبح يومًا عاديًا في الزيارات والساعات.',
  },
};
