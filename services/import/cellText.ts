/** Excel's own formats that change how a value reads. 56 is the day and month of its Japanese edition. */
export const BUILT_IN_FORMATS: Record<string, string> = {
  2: '0.00',
  9: '0%',
  10: '0.00%',
  16: 'd-mmm',
  17: 'mmm-yy',
  56: 'm/d',
};

/** How a cell's format changes what its value says. */
export type Look =
  | { kind: 'percent' | 'withoutYear' | 'withoutDay' }
  /** The shade `7.10` is stored as 7.1. */
  | { kind: 'decimals'; places: number }
  /** A phone is stored without its leading zero or its country code. */
  | { kind: 'padded'; prefix: string; digits: number };

export function lookOf(format: string): Look | undefined {
  const [section = ''] = format.replace(/\[[^\]]*\]/g, '').split(';');
  const codes = section.replace(/"[^"]*"|[\\_*]./g, '').toLowerCase();
  if (codes.includes('%')) return { kind: 'percent' };
  if (codes.includes('m')) {
    const hasYear = /[ye]/.test(codes);
    return codes.includes('d') === hasYear ? undefined : { kind: hasYear ? 'withoutDay' : 'withoutYear' };
  }
  if (/^0\.0{1,6}$/.test(codes)) return { kind: 'decimals', places: codes.length - 2 };
  const [, prefix = '', mask] = /^(\+[1-9]*)?([0#\s().-]+)$/.exec(section.replace(/["\\]/g, '')) ?? [];
  if (!mask || codes.includes('.')) return undefined;
  const digits = mask.replace(/[^0#]/g, '').replace(/^#+/, '').length;
  return prefix || digits > 1 ? { kind: 'padded', prefix, digits } : undefined;
}

/** Date cells arrive in UTC. A time of day alone falls on a day before 1900. */
function dateText(date: Date, look?: Look): string {
  const [day = '', time = ''] = (new Date(Math.round(date.getTime() / 1000) * 1000).toJSON() ?? '').split('T');
  if (look?.kind === 'withoutYear') return `-${day.slice(4)}`;
  if (look?.kind === 'withoutDay') return day.slice(0, 7);
  const clock = time.slice(0, 5);
  if (day.startsWith('1899-12-3')) return clock;
  return clock === '00:00' ? day : `${day} ${clock}`;
}

/** A workbook's cell as text that says what the colorist sees in it. */
export function cellText(value: unknown, look?: Look): string {
  if (typeof value === 'string') return value.includes('\r') ? value.replace(/\r\n?/g, '\n') : value;
  if (value instanceof Date) return dateText(value, look);
  if (typeof value !== 'number') return String(value ?? '');
  if (look?.kind === 'percent') return `${Number((value * 100).toFixed(6))}%`;
  if (look?.kind === 'decimals') return value.toFixed(look.places);
  return look?.kind === 'padded' ? look.prefix + String(value).padStart(look.digits, '0') : String(value);
}
