/** Returns `items` with `item` replacing the one that has its id, or appended when none has. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}
