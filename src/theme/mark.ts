/** DealDori's mark: one thread looped into a D, with a bead at its end. `dev/commands/icons.ts` draws the icons from it. */
export const MARK = {
  box: 64,
  stroke: 5,
  thread:
    'M28 24C28 32 27.5 39 25.5 45C23.5 51 20 54 15.5 54C11.5 54 9 51.5 9 48.5C9 45.5 11.5 43 15.5 43C24 43 26 54 37 54C48 54 55 44 55 32C55 19 46 10 32 10C24 10 17 13 12 19',
  bead: { cx: 12, cy: 19, r: 5.5 },
};
