export function decimalMarkOf(locale: string): string {
  return new Intl.NumberFormat(locale).format(1.5).charAt(1);
}
