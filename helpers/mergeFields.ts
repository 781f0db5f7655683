type Json = Record<string, unknown>;

const isObject = (value: unknown): value is Json => typeof value === 'object' && !!value && !Array.isArray(value);

function mergeValue(stored: unknown, edit: unknown): unknown {
  if (Array.isArray(edit)) {
    const storedItems = Array.isArray(stored) ? stored.filter(isObject) : [];
    return edit.map((item) =>
      isObject(item) ? mergeFields(storedItems.find(({ id }) => id === item.id) ?? {}, item) : item
    );
  }
  if (!isObject(edit)) return edit;
  const merged = mergeFields(isObject(stored) ? stored : {}, edit);
  return Object.keys(merged).length > 0 ? merged : undefined;
}

/**
 * Lays an edit over stored fields. A field that the edit does not name is kept, at any depth, so what a newer
 * release wrote survives an older one's edits. `undefined` clears a field, and list items are matched by id.
 */
export function mergeFields(stored: Json, edit: Json): Json {
  const merged = { ...stored };
  for (const [key, value] of Object.entries(edit)) {
    merged[key] = mergeValue(stored[key], value);
    if (merged[key] === undefined) delete merged[key];
  }
  return merged;
}
