export type Positioned<Item> = Item & { position: string };

export interface Page<Item> {
  items: Item[];
  cursor: string | null;
}

/** `rows` were read with a limit of `size + 1`: the spare one shows that a next page exists. */
export function toPage<Item>(rows: Positioned<Item>[], size: number): Page<Item> {
  return {
    items: rows.slice(0, size).map(({ position, ...item }) => item as Item),
    cursor: rows.length > size ? rows[size - 1]!.position : null,
  };
}
