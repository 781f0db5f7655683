export const MEGABYTE = 1024 * 1024;

/** Lengths are in characters. The ranges come from the trade; the other limits sit well above real use. */
export const LIMITS = {
  name: 100,
  email: 254,
  phone: 60,
  phoneDigits: { min: 5, max: 20 },
  shortText: 200,
  longText: 10_000,
  amount: { max: 1000, decimals: 3 },
  oxidantPct: { min: 1.5, max: 12 },
  /** The most that one side of a ratio may be of the other. */
  ratioFactor: 20,
  grayPct: { min: 0, max: 100 },
  minutes: { min: 0, max: 120 },
  price: 1_000_000_000,
  firstYear: 1900,
  bowls: 20,
  linesInBowl: 30,
} as const;

/** How long a deleted record keeps its content. */
export const PURGE_AFTER_DAYS = 30;

export const SEARCH_DEBOUNCE_MS = 200;
