export const TodayWidget = () => null;
