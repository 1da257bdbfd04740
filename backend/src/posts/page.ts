export type Positioned<Item> = Item & { position: string };

export interface Page<Item> {
  items: Item[];
  /** The position of the last item. */
  last?: string;
  cursor: string | null;
}

/** `rows` were read with a limit of `size + 1`: the spare one shows that a next page exists. */
export function toPage<Item>(rows: Positioned<Item>[], size: number): Page<Item> {
  const shown = rows.slice(0, size);
  const last = shown.at(-1)?.position;
  return {
    items: shown.map(({ position, ...item }) => item as Item),
    last,
    cursor: rows.length > size ? last! : null,
  };
}
