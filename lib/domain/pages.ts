export interface Pages<Item> {
  pages: { items: Item[] }[];
}

/** An item that moved between two page requests is listed once. */
export function flattenPages<Item extends { id: string }>(data: Pages<Item> | undefined): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
