/** The app's light colours. Paper has no dark mode. */
export const INK = {
  brand: '#085CA7',
  sparkle: '#FFC105',
  paper: '#FFFFFF',
  panel: '#F1F2F7',
  border: '#E2E4EA',
  text: '#121820',
  muted: '#5B6470',
  good: '#0B6B2B',
  warning: '#8A5300',
  bad: '#C22626',
};

export const TYPE = {
  title: { font: 'bold', size: 19 },
  figure: { font: 'bold', size: 19 },
  section: { font: 'bold', size: 12, tone: 'brand' },
  label: { font: 'bold', size: 9.5 },
  body: { font: 'regular', size: 9.5 },
  caption: { font: 'bold', size: 8, tone: 'muted' },
  small: { font: 'regular', size: 8, tone: 'muted' },
};

export const MARGINS = { top: 96, bottom: 64, left: 48, right: 48 };

/** Where content starts across an A4 page, and how wide it may be, in points. */
export const START = MARGINS.left;
export const WIDTH = 595.28 - MARGINS.left - MARGINS.right;

export const GAP = 10;
