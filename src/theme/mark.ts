/** DealDori's mark: one thread looped into a D, with a bead at its end. */
export const MARK = {
  box: 64,
  stroke: 5,
  thread:
    'M27 22V42C27 50 23 55 16 55C8 55 7 45 15 45C22 45 24 54 35 54C47 54 55 44 55 32C55 18 45 9 31 9C24 9 18 11 13 15',
  bead: { cx: 12, cy: 16, r: 5.5 },
};
