export function countBy<Key extends string>(items: readonly Record<Key, string>[], key: Key): Record<string, number> {
  const counts = new Map<string, number>();
  for (const item of items) counts.set(item[key], (counts.get(item[key]) ?? 0) + 1);
  return Object.fromEntries(counts);
}
