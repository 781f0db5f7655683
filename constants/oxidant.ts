/** Volumes and percent as makers print them on the bottle. Several are not the exact 0.3% a volume. */
const PRINTED_PCT = new Map([
  [6, 1.9],
  [7, 2],
  [13, 4],
]);

export function volToPct(vol: number): number {
  return PRINTED_PCT.get(vol) ?? Math.round(vol * 30) / 100;
}

/** Gives nothing for a strength that is no whole volume, such as 5%: rounding would show another product. */
export function pctToVol(pct: number): number | undefined {
  const vol = Math.round(pct / 0.3);
  return volToPct(vol) === pct ? vol : undefined;
}
