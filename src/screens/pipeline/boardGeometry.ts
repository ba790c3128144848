import { space } from '../../theme/tokens';

/** Narrow enough that the next column shows on a 360 dp phone. */
export const COLUMN_WIDTH = 264;
export const COLUMN_GAP = space.sm;
export const COLUMN_PITCH = COLUMN_WIDTH + COLUMN_GAP;
export const BOARD_GUTTER = space.lg;

const EDGE_WIDTH = 48;
/** In dp a millisecond: about two columns a second. */
const TOP_SPEED = 0.55;

function between(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(most, value));
}

/** The index of the column nearest to `x`, which is measured from the start of the board's content. */
export function columnAt(x: number, columnCount: number): number {
  'worklet';
  const index = Math.floor((x - BOARD_GUTTER + COLUMN_GAP / 2) / COLUMN_PITCH);
  return between(index, 0, columnCount - 1);
}

/** How fast a card held at `x` scrolls the board: faster the nearer the edge, and negative to the left. */
export function edgeSpeed(x: number, boardWidth: number): number {
  'worklet';
  const intoLeft = between(EDGE_WIDTH - x, 0, EDGE_WIDTH);
  const intoRight = between(x - (boardWidth - EDGE_WIDTH), 0, EDGE_WIDTH);
  return ((intoRight - intoLeft) / EDGE_WIDTH) * TOP_SPEED;
}

export function reachableOffset(offset: number, columnCount: number, boardWidth: number): number {
  'worklet';
  const contentWidth = columnCount * COLUMN_PITCH - COLUMN_GAP + 2 * BOARD_GUTTER;
  return between(offset, 0, contentWidth - boardWidth);
}
