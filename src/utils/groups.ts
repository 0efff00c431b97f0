/** A list with at least one item. */
export type Group<Item> = [Item, ...Item[]];

export function getLastItem<Item>(group: Group<Item>): Item {
  return group.at(-1) ?? group[0];
}

/** Splits `items` into runs. An item joins the current run when `continuesGroup` returns true. */
export function groupConsecutive<Item>(
  items: Item[],
  continuesGroup: (item: Item, group: Group<Item>) => boolean,
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && continuesGroup(item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
