import { LIMITS } from '@/constants/limits';
import { nameOf } from './reading/lines';
import { mixturesOf } from './reading/mixtures';
import { sectionsOf } from './reading/sections';
import { settle } from './reading/settle';
import { spanOf, textAt } from './reading/spelling';
import { tokenize } from './reading/tokenize';
import type { Answer, BowlReading, ReadBowl, UnreadPiece } from './reading/types';

function pastTheLimit(text: string, start: number): UnreadPiece {
  return { text: text.slice(start), reason: 'outOfRange', start, end: text.length };
}

/** Each bowl of a typed formula, with what could not be read in it and what the colorist has to be asked. */
export function readInDetail(text: string): BowlReading[] {
  if (text.length > LIMITS.longText) {
    return [{ text, bowl: { lines: [] }, unread: [pastTheLimit(text, 0)], questions: [] }];
  }
  const readings: BowlReading[] = [];
  for (const section of sectionsOf(tokenize(text))) {
    const endsInLabel = spanOf(section.label).start > spanOf(section.tokens).start;
    const mixtures = mixturesOf(text, section.tokens, endsInLabel);
    const labelled = endsInLabel ? mixtures.at(-1) : mixtures[0];
    for (const facts of mixtures) {
      const label = facts === labelled ? section.label : [];
      const span = spanOf([...label, ...facts].sort((a, b) => a.start - b.start));
      if (span.start === span.end) continue;
      if (readings.length === LIMITS.bowls) {
        readings.at(-1)?.unread.push(pastTheLimit(text, span.start));
        return readings;
      }
      const { bowl, ...rest } = settle(text, facts);
      const name = nameOf(text, label);
      readings.push({ text: textAt(text, span), bowl: name ? { label: name, ...bowl } : bowl, ...rest });
    }
  }
  return readings;
}

/** The text reworded so that it reads as the answer says. The answer must come from a reading of this very text. */
export function applyAnswer(text: string, { start, end, replacement }: Answer): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

export function readFormula(text: string): { bowls: ReadBowl[]; unread: string[] } {
  const readings = readInDetail(text);
  return {
    bowls: readings.map(({ bowl }) => bowl).filter(({ lines, ...rest }) => lines.length + Object.keys(rest).length > 0),
    unread: readings.flatMap(({ unread }) => unread.map((piece) => piece.text)),
  };
}
