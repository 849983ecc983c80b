export default {
  menu: {
    Announcements: 'الإعلانات',
  },
  fieldNames: {
    translations: 'الترجمات',
  },
  notices: {
    assignment: {
      announced: {
        title: 'إعلان جديد',
        body: 'من {{person}}',
      },
      instructionsChanged: {
        title: 'تغيّرت التعليمات',
        body: '{{site}}',
      },
      severalInstructions: {
        title: 'تغيّرت التعليمات',
        body: 'التغييرات في مواقعك: {{count}}',
      },
    },
  },
  sync: {
    entities: {
      announcements: 'إعلان',
      'announcement-reads': 'تم فهم الإعلان',
      'instruction-reads': 'تمت قراءة التعليمات',
    },
  },
  announcements: {
    announce: 'نشر إعلان',
    new: 'إعلان جديد',
    none: 'لا توجد إعلانات بعد',
    hint: 'أبلغ فريقًا أو موقعًا بأمر ما، واعرف من قرأه.',
    message: 'الرسالة',
    messageHint: 'لا يمكن لأحد الرد. ضع رموز الأبواب في تعليمات الموقع.',
    recipients: 'المستلمون',
    personCount_zero: '{{count}} أشخاص',
    personCount_one: 'شخص واحد',
    personCount_two: 'شخصان',
    personCount_few: '{{count}} أشخاص',
    personCount_many: '{{count}} شخصًا',
    personCount_other: '{{count}} شخص',
    everyone: 'الجميع',
    ownAgents: 'كل عمالي',
    anySite: 'أي موقع',
    noRecipients: 'لا مستلمين',
    noRecipientsHint:
      'لا يصل إلى أحد حاليًا. سيصل إلى كل من يُضاف حتى يومه الأخير.',
    saved: 'تم حفظ الإعلان',
    heading: '{{addressee}} · من {{author}}',
    understood: 'فهمت',
    until: 'حتى {{day}}',
    endedOn: 'انتهى {{day}}',
    endedHeading: 'المنتهية',
    readCount: 'قرأه {{readCount}} من {{total}}',
    notRead: 'لم يُقرأ',
    readAt: 'قُرئ · {{time}}',
    end: 'إنهاء الآن',
    endQuestion: 'هل تنهي هذا الإعلان؟',
    endHint: 'لن يراه بعد الآن من لم يقرأه.',
    ended: 'انتهى الإعلان',
  },
  instructions: {
    changed: 'معدَّلة',
    removed: 'لم تعد لهذا الموقع تعليمات.',
    outdated: 'قديمة',
    outdatedNote: 'اتبع النص أعلاه. الترجمة أدناه أقدم، وقد تكون رموزها خاطئة.',
    translationsHint: 'يقرأ كل عامل النص بلغته، وإلا فالنص الأصلي.',
    removeTranslation: 'إزالة الترجمة: {{languageName}}',
    originalChanged: 'تغيّر النص الأصلي.',
    stillRight: 'ما زالت صحيحة',
    outdatedWarning:
      'لم تُحدَّث: {{languageNames}}. سيرى قراؤها النص الأصلي أولًا.',
  },
};
