export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Stored times are UTC ISO strings, which sort as text. A `now` is always epoch milliseconds.
export const toIso = (time) => new Date(time).toISOString();

export const earliest = (a, b) => (a && b ? (a < b ? a : b) : (a ?? b ?? null));

export const latest = (a, b) => (a && b ? (a > b ? a : b) : (a ?? b ?? null));
