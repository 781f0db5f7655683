export const UNITS = ['g', 'ml', 'oz'] as const;
export type Unit = (typeof UNITS)[number];

export const OXIDANT_SCALES = ['pct', 'vol'] as const;
export type OxidantScale = (typeof OXIDANT_SCALES)[number];

export const ZONES = ['roots', 'mids', 'ends'] as const;
export type Zone = (typeof ZONES)[number];

export const POROSITIES = ['low', 'medium', 'high'] as const;

export const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export type Level = (typeof LEVELS)[number];

/** Built-in procedures, the most used first. A visit stores the key, and screens translate it. */
export const PROCEDURES = [
  'roots',
  'toning',
  'fullColor',
  'highlights',
  'balayage',
  'lightening',
  'gloss',
  'correction',
  'treatment',
  'haircut',
  'styling',
  'consultation',
] as const;
export type Procedure = (typeof PROCEDURES)[number];

export function isBuiltInProcedure(procedure: string): procedure is Procedure {
  return PROCEDURES.some((key) => key === procedure);
}

export const USUAL_OXIDANTS_PCT = [1.9, 3, 6, 9, 12] as const;
export const USUAL_RATIOS = ['1:1', '1:1.5', '1:2', '1:3'] as const;

export const ALLERGY_RESULTS = ['pending', 'noReaction', 'reaction'] as const;

/** An allergy, or something that was done to the hair and changes how color takes. */
export const CAUTION_KINDS = ['allergy', 'boxDye', 'henna', 'keratin', 'perm', 'other'] as const;

export const ALLERGY_TEST = { waitHours: 48, usualMonths: 6, monthChoices: [1, 2, 3, 6, 12], youngestAge: 16 } as const;
