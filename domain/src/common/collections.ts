// Hermes has no Map.groupBy.
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function unique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

export function inChunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function withoutUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

/** The names of the fields in `changes` whose values differ from the record's. */
export function changedFields<Fields extends object>(record: Fields, changes: Partial<Fields>) {
  return (Object.keys(changes) as (keyof Fields & string)[]).filter(
    (name) =>
      changes[name] !== undefined && JSON.stringify(changes[name]) !== JSON.stringify(record[name]),
  );
}

/** Those fields, with their new values. */
export function differences<Fields extends object>(record: NoInfer<Fields>, changes: Fields) {
  const changed = changedFields(record, changes).map((name) => [name, changes[name]]);
  return Object.fromEntries(changed) as Partial<Fields>;
}
