/** `items` with one of them moved to `position`, counted from 0. */
export function movedTo<T extends { id: string }>(
  items: readonly T[],
  id: string,
  position: number,
): T[] {
  const moved = items.filter(item => item.id === id);
  const others = items.filter(item => item.id !== id);
  return [...others.slice(0, position), ...moved, ...others.slice(position)];
}
