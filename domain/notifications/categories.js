export const CATEGORIES = [
  'assignment',
  'intervention',
  'quality',
  'order',
  'request',
  'appointment',
];
