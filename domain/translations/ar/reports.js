export default {
  fieldNames: {
    title: 'العنوان',
    body: 'ماذا حدث',
    interventionId: 'التدخل المرتبط',
  },
  reports: {
    report: 'تقرير',
    new: 'تقرير جديد',
    edit: 'تعديل التقرير',
    save: 'حفظ التقرير',
    saved: 'تم حفظ التقرير',
    unfinished: 'تقرير غير مكتمل',
    bodyHint: 'ماذا وجدت، وماذا فعلت؟',
    author: 'الكاتب',
    search: 'البحث في التقارير',
    none: 'لا توجد تقارير بعد',
    noneHint: 'دوّن ما تجده في الموقع، مع الصور. يعمل دون شبكة.',
    notLinked: 'بلا تدخل',
    linkElsewhere: 'تدخل غير موجود على هذا الجهاز',
    suggestions: {
      done: 'اكتمل العمل',
      damage: 'وجود ضرر',
      leak: 'تسرب مياه',
      noAccess: 'تعذّر الدخول',
      supplies: 'نقص المستلزمات',
    },
    flagged: 'للمراجعة',
    flags: {
      off_crew: 'كان كاتبه قد أُعفي من هذا العمل عند وصول التقرير.',
      cancelled: 'كان هذا العمل قد أُلغي عند وصول التقرير.',
    },
    earlierVersions: 'النسخ السابقة',
    replacedAt: 'استُبدلت: {{when}}',
    edited: 'معدَّل',
  },
  pdf: {
    page: 'الصفحة {{page}} من {{pages}}',
    missingGlyphs:
      'تدل العلامة {{mark}} على حرف لا يمكن طباعته هنا. يعرض التطبيق النص كاملًا.',
    address: 'العنوان',
    client: 'العميل',
    share: 'مشاركة PDF',
  },
  notices: {
    intervention: {
      reportFlagged: {
        title: 'تقرير للمراجعة',
        body: 'ورد تقرير من {{person}} عن {{site}} دون تكليف هناك في {{day}}.',
      },
    },
  },
};
