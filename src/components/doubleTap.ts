import type { NativeTouchEvent } from 'react-native';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

/** Nobody sees a new control, and chooses it, as soon as this. The reach is about half a control. */
export const DOUBLE_TAP = { milliseconds: 350, reach: 24 };

let lastTap: Touch | undefined;

/**
 * Whether a touch is the second half of a double tap. It goes by the place on the screen, since
 * the first half may have put another control there, and by the touch's own time, since a busy
 * phone delivers it late.
 */
export function isSecondTap({ pageX, pageY, timestamp }: Touch): boolean {
  const isSecond =
    lastTap !== undefined &&
    Math.abs(timestamp - lastTap.timestamp) < DOUBLE_TAP.milliseconds &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.reach;
  if (!isSecond) lastTap = { pageX, pageY, timestamp };
  return isSecond;
}
