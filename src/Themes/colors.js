const fixed = {
  onHeader: '#FFFFFF',
  onHeaderTint: 'rgba(255, 255, 255, 0.16)',
  mark: '#085CA7',
  sparkle: '#FFC105',
  badge: '#C22626',
  scrim: 'rgba(0, 0, 0, 0.6)',
  viewer: '#000000',
  shadow: 'rgba(6, 36, 63, 0.3)',
};

export const lightColors = {
  ...fixed,
  brand: '#085CA7',
  brandTint: '#E6EFF8',
  inverseBrand: '#7DB8F0',
  onBrand: '#FFFFFF',
  header: '#085CA7',
  page: '#F1F2F7',
  card: '#FFFFFF',
  border: '#E2E4EA',
  selectedSegment: '#FFFFFF',
  switchTrack: '#858E9A',
  text: '#121820',
  muted: '#5B6470',
  mutedTint: '#F1F2F7',
  good: '#0B6B2B',
  goodTint: '#E3F4E8',
  warning: '#8A5300',
  warningTint: '#FFF2D6',
  warningChart: '#CC7A00',
  bad: '#C22626',
  badTint: '#FDE9E9',
};

export const darkColors = {
  ...fixed,
  brand: '#7DB8F0',
  brandTint: '#17304A',
  inverseBrand: '#085CA7',
  onBrand: '#06243F',
  header: '#0B3A66',
  page: '#0F1318',
  card: '#1A2028',
  border: '#2B333E',
  selectedSegment: '#525D6D',
  switchTrack: '#68727F',
  text: '#EEF1F5',
  muted: '#A5AEBA',
  mutedTint: '#2B333E',
  good: '#6FD391',
  goodTint: '#15301F',
  warning: '#F5C062',
  warningTint: '#382B10',
  warningChart: '#F5C062',
  bad: '#FF9088',
  badTint: '#3C1B1B',
};

/** Amber text is too dark for a bar or a ring, so charts have their own. */
export const chartColor = (colors, tone) =>
  colors[`${tone}Chart`] ?? colors[tone];

/** The marks that tell sites apart on the board, in both modes. */
export const SITE_COLORS = [
  '#2F7ED8',
  '#8456C9',
  '#12998A',
  '#C9448B',
  '#CF7318',
  '#5F8F1F',
  '#6B7789',
  '#B8453A',
  '#1B9DC4',
  '#A88A00',
];
