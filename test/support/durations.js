export const DAY_MINUTES = 24 * 60;

export const YEAR_MS = 365 * DAY_MINUTES * 60_000;
