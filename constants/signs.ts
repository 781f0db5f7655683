/** Stands for a value that was left empty, in every language. */
export const NOTHING = '—';
