import { parseXML, type Element } from '@borgar/simple-xml';
import { strFromU8, type Unzipped } from 'fflate';
import { BUILT_IN_FORMATS, lookOf, type Look } from './cellText';
import { checkGridSize } from './grid';

/** What the workbook parser leaves out of a sheet. */
interface SheetDetails {
  isHidden: boolean;
  /** By row number, then by column from 0. */
  looks: Map<number, Look[]>;
  /** The notes pinned to a row's cells, by row number. */
  comments: Map<number, string[]>;
}

/** The address of a cell with content beyond column Z or row 9999. */
const FAR_CELL = / r="([A-Z]{2,}\d+|[A-Z]\d{5,})"[^>/]*>(?!<\/)/g;

const attribute = (element: Element, name: string): string => element.getAttribute(name) ?? '';

function select(part: Uint8Array | undefined, selector: string): Element[] {
  return part ? parseXML(strFromU8(part)).querySelectorAll(selector) : [];
}

function placeOf(address: string): [row: number, column: number] {
  const letters = address.replace(/\d+/, '');
  const column = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
  return [Number(address.slice(letters.length)), column];
}

function linksOf(parts: Unzipped, path: string): { id: string; type: string; path: string }[] {
  return select(parts[path.replace(/[^/]+$/, '_rels/$&.rels')], 'Relationship').map((link) => ({
    id: attribute(link, 'Id'),
    type: attribute(link, 'Type').replace(/.*\//, ''),
    path: attribute(link, 'Target').replace(/^(\/xl\/|\.\.\/)?/, 'xl/'),
  }));
}

function looksOfStyles(styles: Uint8Array | undefined): (Look | undefined)[] {
  const formats = new Map(Object.entries(BUILT_IN_FORMATS));
  for (const format of select(styles, 'numFmts > numFmt')) {
    formats.set(attribute(format, 'numFmtId'), attribute(format, 'formatCode'));
  }
  return select(styles, 'cellXfs > xf').map((style) => lookOf(formats.get(attribute(style, 'numFmtId')) ?? ''));
}

/** A sheet is too large to parse twice, so its few styled cells are searched for. */
function looksOfCells(sheetXml: string, styles: (Look | undefined)[]): SheetDetails['looks'] {
  const looks: SheetDetails['looks'] = new Map();
  const ids = styles.flatMap((look, id) => (look ? [id] : []));
  if (ids.length === 0) return looks;
  for (const [tag, id] of sheetXml.matchAll(new RegExp(`[<:]c [^>]*?\\bs="(${ids.join('|')})"[^>/]*>`, 'g'))) {
    const [row, column] = placeOf(/ r="(\w+)"/.exec(tag)?.[1] ?? '');
    looks.set(row, Object.assign(looks.get(row) ?? [], { [column - 1]: styles[Number(id)] }));
  }
  return looks;
}

/** Excel keeps a copy of each thread among the plain comments, under a paragraph of its own. */
function commentsOf(parts: Unzipped, sheetPath: string): SheetDetails['comments'] {
  const links = linksOf(parts, sheetPath);
  const partOf = (wanted: string): Uint8Array | undefined =>
    parts[links.find(({ type }) => type === wanted)?.path ?? ''];
  const threaded = select(partOf('threadedComment'), 'threadedComment');
  const inThreads = new Set(threaded.map((comment) => attribute(comment, 'ref')));
  const plain = select(partOf('comments'), 'comment').filter((comment) => !inThreads.has(attribute(comment, 'ref')));

  const comments: SheetDetails['comments'] = new Map();
  for (const comment of [...plain, ...threaded]) {
    const [row] = placeOf(attribute(comment, 'ref'));
    const runs = comment.querySelectorAll(comment.localName === 'comment' ? 'text > t, r > t' : 'text');
    comments.set(row, [...(comments.get(row) ?? []), runs.map((run) => run.textContent).join('')]);
  }
  return comments;
}

/** By sheet name. Also refuses a sheet with a cell past the limits, up to which the parser would fill every row. */
export function readSheetDetails(parts: Unzipped): Map<string, SheetDetails> {
  const links = linksOf(parts, 'xl/workbook.xml');
  const styles = looksOfStyles(parts['xl/styles.xml']);
  return new Map(
    select(parts['xl/workbook.xml'], 'sheet').map((sheet) => {
      const path = links.find(({ id }) => id === attribute(sheet, 'r:id'))?.path ?? '';
      const xml = strFromU8(parts[path] ?? new Uint8Array());
      for (const [, address = ''] of xml.matchAll(FAR_CELL)) checkGridSize(...placeOf(address));
      const isHidden = /hidden/i.test(attribute(sheet, 'state'));
      return [
        attribute(sheet, 'name'),
        { isHidden, looks: looksOfCells(xml, styles), comments: commentsOf(parts, path) },
      ];
    })
  );
}
