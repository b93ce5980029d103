/** A copy of the list with that item one place earlier or later. */
export function moveItem<Item extends {id: string}>(
  list: readonly Item[],
  id: string,
  by: -1 | 1,
): Item[] {
  const from = list.findIndex(item => item.id === id);
  const others = list.filter(item => item.id !== id);
  const to = Math.max(0, from + by);
  return [...others.slice(0, to), ...list.slice(from, from + 1), ...others.slice(to)];
}
