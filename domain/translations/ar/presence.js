export default {
  presence: {
    scanToStart: 'امسح الرمز للبدء',
    scanTitle: 'امسح ملصق الموقع',
    scanHint: 'وجّه الكاميرا نحو الملصق.',
    scanAnd: {
      complete: 'مسح الرمز والإنهاء',
      finish: 'مسح الرمز وإنهاء وقتي',
    },
    withoutScan: {
      start: 'البدء دون مسح',
      complete: 'الإنهاء دون مسح',
      finish: 'إنهاء وقتي دون مسح',
    },
    typeCode: 'كتابة الرمز',
    code: 'رمز الموقع',
    codeHint: 'الأحرف العشرة تحت رمز QR.',
    notALabel: 'هذا ليس ملصق أحد مواقعك.',
    otherSite: 'هذا ملصق {{name}}.',
    nothingToScan: 'لا يلزم مسح رمز لهذا العمل الآن.',
    torchOn: 'تشغيل المصباح',
    torchOff: 'إطفاء المصباح',
    cameraErrors: {
      denied: 'لا يملك Tidyround إذن استخدام الكاميرا.',
      unavailable: 'الكاميرا غير متاحة.',
    },
    kinds: {
      scanned: 'تم المسح',
      declared: 'بإقرار العامل',
      entered: 'أدخله المكتب',
    },
    labels: {
      title: 'ملصقات المواقع',
      action: 'الملصق',
      explanation:
        'علّق الملصق في الموقع. يمسحه العمال لإثبات حضورهم. لا يُسجَّل مكانهم ولا تُلتقط صورة.',
      howTo: 'امسح الرمز أو اكتبه في Tidyround.',
      print_zero: 'طباعة {{count}} ملصقات',
      print_one: 'طباعة ملصق واحد',
      print_two: 'طباعة ملصقين',
      print_few: 'طباعة {{count}} ملصقات',
      print_many: 'طباعة {{count}} ملصقًا',
      print_other: 'طباعة {{count}} ملصق',
      several: 'ملصقات لعدة مواقع',
      replace: 'استبدال الرمز',
      replaceAndPrint: 'استبدال وطباعة',
      replaceWarning: 'يبطل الملصق القديم الآن. علّق الجديد مكانه.',
      allSites: 'كل المواقع',
      noCodeYet: 'لا رمز بعد',
      noSites: 'أضف موقعًا لطباعة ملصقه.',
    },
  },
  hours: {
    flags: {
      not_scanned: 'دون مسح',
    },
  },
  fieldErrors: {
    wrong_site_code: 'هذا ليس رمز هذا الموقع. تحقق من كل حرف.',
    no_site_code: 'أحد المواقع ليس له رمز بعد.',
  },
};
