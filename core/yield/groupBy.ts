/** Node 20 lacks Map.groupBy, and d3's `group` makes a subclass of Map, which is slow once compiled for a phone. */
export const groupBy = <Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (let index = 0; index < items.length; index++) {
    const item = items[index]!;
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};
