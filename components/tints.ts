/** The ground on which each tone of text or icon keeps its contrast. */
export const TINTS = {
  ink: 'bg-tile',
  accent: 'bg-accent-tint',
  danger: 'bg-danger-tint',
  blue: 'bg-blue-tint',
  violet: 'bg-violet-tint',
  amber: 'bg-amber-tint',
};

export type Tint = keyof typeof TINTS;
