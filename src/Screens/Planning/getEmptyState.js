/** An EmptyState's props for a `period` with no visit: today, day or week. */
export const getEmptyState = (t, { attention }, period) =>
  attention
    ? { icon: 'check-all', tone: 'good', message: t('planning.allClear') }
    : { icon: 'calendar-blank-outline', message: t(`planning.none.${period}`) };
