export default {
  settings: {
    display: 'العرض',
    account: 'الحساب',
    themes: {
      system: 'مثل الجهاز',
      light: 'فاتح',
      dark: 'داكن',
    },
    widgetsShown: '{{shown}} من {{total}}',
    widgetsHint:
      'أشّر على ما تعرضه الرئيسية، ورتّبه بالأسهم. يسري ذلك على أجهزتك الأخرى.',
    moveUp: 'نقل لأعلى: {{title}}',
    moveDown: 'نقل لأسفل: {{title}}',
    restoreWidgets: 'استعادة الترتيب المعتاد',
    pinsHint:
      'تظهر العناصر المثبّتة في الرئيسية، وفي أول قائمة «المزيد» على الهاتف.',
    notificationsHint: 'الفئة الموقوفة لا ترسل إشعارات إلى أي من أجهزتك.',
    changePassword: 'تغيير كلمة المرور',
    currentPassword: 'كلمة المرور الحالية',
    passwordChanged: 'تم تغيير كلمة المرور',
    otherDevicesSignOut:
      'يبقى دخولك مسجّلًا هنا. ستطلب أجهزتك الأخرى كلمة المرور الجديدة.',
    about: 'حول التطبيق',
    organization: 'المؤسسة',
    signedInAs: 'الدخول باسم',
    timeZone: 'المنطقة الزمنية للجدول',
    server: 'الخادم',
    privacyPolicy: 'سياسة الخصوصية',
    missingPermission: {
      notifications:
        'يحظر هذا الهاتف إشعارات التطبيق، فلا تصلك تنبيهات ولا تذكيرات.',
      alarms:
        'قد تتأخر التذكيرات حتى ساعة. اسمح بـ«المنبّهات والتذكيرات» لتصلك في وقتها.',
    },
    whoHoldsData:
      'تحفظ مؤسستك بياناتك على هذا الخادم. اسأل المدير عنها، أو اطلب مساعدته في التطبيق.',
  },
  fieldNames: {
    theme: 'المظهر',
    dashboardWidgets: 'بطاقات الرئيسية',
    sidebarPins: 'العناصر المثبّتة',
    notifyCategories: 'الإشعارات',
  },
};
