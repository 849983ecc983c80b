export default {
  notices: {
    reminder: {
      visit: {
        title: 'زيارة الساعة {{time}}',
        body: '{{site}}',
      },
      appointment: {
        title: 'موعد الساعة {{time}}',
        body: 'مع {{person}}',
      },
      clock: {
        title: 'عدّادك ما زال يعمل',
        body: 'كان مقررًا أن ينتهي العمل في {{site}} الساعة {{time}}.',
      },
    },
  },
  server: {
    title: 'الخادم',
    named: 'الخادم: {{host}}',
    why: 'تعطيك مؤسستك هذا العنوان مع اسم المستخدم.',
    address: 'عنوان الخادم',
    use: 'استخدام هذا الخادم',
  },
  fieldErrors: {
    not_an_address: 'هذا ليس عنوان خادم.',
    not_https: 'استخدم عنوانًا آمنًا يبدأ بـ https.',
    no_server: 'لا يستجيب خادم Tidyround هنا. تحقق من العنوان ومن اتصالك.',
  },
  errorFallback: {
    screen: 'حدثت مشكلة في هذه الشاشة',
    workIsSafe: 'عملك ومسوداتك محفوظة على هذا الجهاز.',
    start: 'تعذّر على Tidyround فتح بياناته',
    startHint:
      'لم يُحذف شيء. أفرغ بعض المساحة أو أعد تشغيل الجهاز، ثم أعد المحاولة.',
  },
  phoneChannels: {
    assignment: 'الجدول والزيارات',
    intervention: 'التدخلات والعدّادات الجارية',
    quality: 'فحوص الجودة',
    order: 'طلبيات المستلزمات',
    request: 'الطلبات',
    appointment: 'المواعيد',
  },
};
