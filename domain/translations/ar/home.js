export default {
  home: {
    nothingPlanned: 'لم يُخطَّط لك شيء بعد: ستظهر زياراتك هنا.',
    pinned: 'المثبّتة',
    pin: 'تثبيت {{title}}',
    unpin: 'إلغاء تثبيت {{title}}',
    shortcuts: 'الاختصارات',
    customise: 'تخصيص الرئيسية',
    widgets: {
      assignments: 'تكليفات اليوم',
      interventions: 'التدخلات المفتوحة',
      orders: 'طلبيات قيد الانتظار',
      requests: 'الطلبات المفتوحة',
      quality: 'أحدث درجات الجودة',
      appointments: 'المواعيد القادمة',
    },
  },
};
