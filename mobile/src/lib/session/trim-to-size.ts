/** Keeps, in order, each item whose JSON and separator still fit in `maxBytes` of UTF-8. */
export function trimToSize<Item>(items: Item[], maxBytes: number): Item[] {
  const encoder = new TextEncoder();
  const keptItems: Item[] = [];
  let remainingBytes = maxBytes;

  for (const item of items) {
    const itemBytes = encoder.encode(`${JSON.stringify(item)},`).length;
    if (itemBytes <= remainingBytes) {
      keptItems.push(item);
      remainingBytes -= itemBytes;
    }
  }
  return keptItems;
}
