const PAGE_SIZE = 200;

interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

/** Returns the items of every page of a list. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { limit: number; offset: number }) => Promise<Page<Item>>
): Promise<Item[]> {
  const items: Item[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page: Page<Item> = await fetchPage({ limit: PAGE_SIZE, offset });
    items.push(...page.items);
    offset = page.nextOffset;
  }
  return items;
}
