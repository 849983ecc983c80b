export default {
  notifications: {
    all: 'الكل',
    isUnread: 'غير مقروء',
    markAllRead: 'تحديد الكل كمقروء',
    markedRead: 'تم التحديد كمقروء',
    none: 'لا إشعارات',
    noneHere: 'لا شيء في هذه الفئة',
    noneHint: 'ستظهر هنا مستجدات جدولك وطلبياتك وطلباتك.',
  },
};
