import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALE_TAGS } from '..';

/** A catalogue by whole keys, such as `card.history`. */
export type Texts = Record<string, string>;

interface Tree {
  [name: string]: string | Tree;
}

/** The languages as their files are named. */
export const CODES = [...new Set(LOCALE_TAGS.map((tag) => tag.replace(/-.*/, '')))];

const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'] as const;
const PLURAL_ENDING = new RegExp(`_(${PLURAL_FORMS.join('|')})$`);

/** A key as the code names it. */
export function withoutForm(key: string): string {
  return key.replace(PLURAL_ENDING, '');
}

function entries(tree: Tree, path = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[path + name, value]] : entries(value, `${path}${name}.`)
  );
}

export function readTexts(folder: string, code: string): Texts {
  const file = join(folder, `${code}.json`);
  return existsSync(file) ? Object.fromEntries(entries(JSON.parse(readFileSync(file, 'utf8')))) : {};
}

export function writeTexts(folder: string, code: string, texts: Texts): void {
  const tree: Tree = {};
  for (const [key, text] of Object.entries(texts)) {
    const path = key.split('.');
    const name = path.pop() ?? key;
    path.reduce((branch, step) => (branch[step] ??= {}) as Tree, tree)[name] = text;
  }
  writeFileSync(join(folder, `${code}.json`), `${JSON.stringify(tree, null, 2)}\n`);
}

/** The keys that a language must have, with its own plural forms, each with the English that it stands for. */
export function wantedTexts(folder: string, code: string): Texts {
  const english = readTexts(folder, 'en');
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  const forms = PLURAL_FORMS.filter((form) => pluralCategories.includes(form));
  return Object.fromEntries(
    Object.entries(english).flatMap(([key, text]) => {
      const stem = withoutForm(key);
      const keys = stem === key ? [key] : forms.map((form) => `${stem}_${form}`);
      return keys.map((wanted) => [wanted, english[wanted] ?? english[`${stem}_other`] ?? text]);
    })
  );
}
