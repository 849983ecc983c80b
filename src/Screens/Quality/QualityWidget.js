export const QualityWidget = () => null;
