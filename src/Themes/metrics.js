export const TYPE = {
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
};

/** WCAG's 200%. iOS scales to 357%, at which a header and a footer fill the screen. */
export const MAX_FONT_SCALE = 2;

export const RADIUS = {
  field: 8,
  button: 10,
  card: 12,
  widget: 18,
  sheet: 20,
  hero: 24,
  round: 999,
};

/** The smallest target for a gloved thumb. */
export const TARGET = 44;

export const BUTTON_HEIGHT = 52;

/** Below this width, divided by the font scale, rows stack their parts. */
export const NARROW = 375;

/** From this width the sidebar stays open and replaces the tabs. */
export const WIDE = 1024;

export const READABLE_WIDTH = 720;
