export default {
  refusals: {
    edited_before_sharing: 'عُدّل بعد أن قرأته. اقرأه مجددًا ثم شاركه.',
  },
  fieldNames: {
    sharedWithClient: 'مُشارَك مع العميل',
  },
  insights: {
    outcomes: {
      awaiting: 'بانتظار التأكيد',
    },
  },
  clientReports: {
    report: 'تقرير العميل',
    title: 'تقارير العملاء',
    summary: 'ملف PDF شهري لكل موقع، وشعارك',
    alwaysIncluded:
      'يرى العميل كل زيارة بأوقاتها الفعلية والحضور والمهام، ولا يرى اسم العامل أبدًا.',
    tickHint: 'كل ما يلي يبقى خاصًا ما لم تؤشّر عليه.',
    nothingToTick:
      'ليس في هذه الفترة تقرير أو فحص أو شكوى أو عمل إضافي للمشاركة.',
    clientSees: {
      reports: 'تُظهر المشاركة العنوان والنص والصور.',
      'quality-checks': 'تُظهر المشاركة الدرجة والملاحظات والصور.',
      requests:
        'تُظهر المشاركة النص والصورة وإعادة العمل، ولا تُظهر التعليقات أبدًا.',
      interventions: 'تضيف المشاركة الوصف إلى التاريخ والأوقات.',
    },
    scannedCount_zero: '{{count}} بالمسح',
    scannedCount_one: '{{count}} بالمسح',
    scannedCount_two: '{{count}} بالمسح',
    scannedCount_few: '{{count}} بالمسح',
    scannedCount_many: '{{count}} بالمسح',
    scannedCount_other: '{{count}} بالمسح',
    awaitingCount_zero: '{{count}} زيارات بانتظار التأكيد',
    awaitingCount_one: 'زيارة واحدة بانتظار التأكيد',
    awaitingCount_two: 'زيارتان بانتظار التأكيد',
    awaitingCount_few: '{{count}} زيارات بانتظار التأكيد',
    awaitingCount_many: '{{count}} زيارة بانتظار التأكيد',
    awaitingCount_other: '{{count}} زيارة بانتظار التأكيد',
    sitesHint:
      'يضم ملف ZIP ملف PDF لكل موقع، في مجلد لكل عميل. افتح موقعًا لاختيار محتواه.',
    shareZip: 'مشاركة الكل في ملف ZIP',
    zipFile: 'تقارير العملاء (ZIP)',
    zipSummary: 'ملف PDF لكل موقع، حسب العميل',
    zipTitle: 'تقارير العملاء {{month}}',
    progress: 'المواقع الجاهزة: {{done}} من {{total}}',
    noClient: 'بلا عميل',
    logo: {
      title: 'شعار الشركة',
      hint: 'يُطبع بجانب اسم شركتك على مستندات العملاء.',
      choose: 'اختيار صورة',
      remove: 'إزالة الشعار',
      errors: {
        not_a_picture:
          'هذا الملف ليس صورة يمكن قراءتها. اختر ملف PNG أو JPEG أو WebP.',
      },
    },
    proof: 'إثبات الزيارة',
    internal: 'مستند داخلي. غير مُشارَك مع العميل.',
    plannedTime: 'المخطَّط',
    actualTime: 'الفعلي',
    presence: 'الحضور',
    crewSize: 'الأشخاص',
    task: 'المهمة',
    tasks: 'المهام',
    tasksDone: 'المهام المنجزة',
    andMore: 'و{{number}} غيرها',
    complaints: 'الشكاوى',
    reportedAt: 'تم الإبلاغ في {{day}} الساعة {{time}}',
    resolvedAt: 'تم الحل في {{day}} الساعة {{time}}',
    unresolved: 'قيد المعالجة',
    before: 'قبل',
    after: 'بعد',
  },
};
