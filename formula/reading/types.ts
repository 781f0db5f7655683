import type { Unit } from '@/constants/trade';

/** A key that is absent was not stated. A line has its own `brand` only in a bowl that mixes brands. */
export interface ReadLine {
  brand?: string;
  shade: string;
  amount?: number;
  unit?: Unit;
  parts?: number;
  additive?: true;
}

export interface ReadBowl {
  label?: string;
  brand?: string;
  lines: ReadLine[];
  developerPct?: number;
  ratio?: string;
  minutes?: number;
}

/** Offsets into the text as it was typed. */
export interface Span {
  start: number;
  end: number;
}

/** An `ambiguous` piece may have a question. `noRatio` is an amount of developer with no total of color in its unit. */
export type UnreadReason = 'notUnderstood' | 'outOfRange' | 'conflicting' | 'ambiguous' | 'noRatio';

export interface UnreadPiece extends Span {
  text: string;
  reason: UnreadReason;
}

export interface Answer extends Span {
  meaning: 'proportion' | 'colorToDeveloper' | 'shade' | 'developer';
  replacement: string;
}

export interface Question {
  kind: 'proportionOrRatio' | 'shadeOrDeveloper';
  text: string;
  answers: [Answer, Answer];
}

export interface BowlReading {
  /** The stretch of the text that this bowl was read from. */
  text: string;
  bowl: ReadBowl;
  unread: UnreadPiece[];
  questions: Question[];
}

export type Separator = 'plus' | 'comma' | 'stop' | 'then';

export type WordKind =
  | Separator
  | 'filler'
  | 'field'
  | 'zone'
  | 'service'
  | 'developer'
  | 'noDeveloper'
  | 'equalParts'
  | 'product'
  | 'additive'
  | 'additiveMark'
  | 'unclear';

/** An `unclear` token leaves its whole clause unread, and an `aside` only itself. */
export type PlainKind = WordKind | 'word' | 'code' | 'quoted' | 'colon' | 'mark' | 'aside';

/** How one amount holds for several colors. */
export type Share = 'each' | 'total';

export type Quantity = { kind: 'amount'; value: number; unit: Unit } | { kind: 'parts'; value: number };

/**
 * `doubt` marks what is spelled like a shade and like something else: `6g` may be grams, and `10V` volumes.
 * `isProse` marks a word that is never part of a name.
 */
export type Meaning = { doubt?: 'grams' | 'volumes'; isProse?: boolean } & (
  | Quantity
  | { kind: Share; value: number; unit: Unit }
  | { kind: 'strength' | 'minutes'; value: number }
  | { kind: 'ratio'; terms: number[]; isSetApart: boolean }
  | { kind: PlainKind }
);

export type Token = Meaning & Span & { text: string };

export interface LineFact extends Span {
  kind: 'line';
  line: ReadLine;
  name: Token[];
}

/** One thing that a clause states. */
export type Fact =
  | LineFact
  | (Span & { kind: 'developerAmount'; quantity: Quantity })
  | (Span & { kind: 'unread'; reason: UnreadReason; mayHoldColor: boolean })
  | Token;
