import type { GestureResponderEvent } from 'react-native';

/** Nobody sees a new control, and chooses it, as soon as this. The reach is about half a control. */
export const DOUBLE_TAP = { milliseconds: 350, reach: 24 };

let lastTap: { pageX: number; pageY: number; timeStamp: number } | undefined;

/**
 * Whether a press is the second half of a double tap. It goes by the place on the screen, since
 * the first half may have put another control there, and by the event's own time, since a busy
 * phone delivers it late. A press from a screen reader or a keyboard has no place, so it never is.
 */
export function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { pageX, pageY } = nativeEvent;
  const isSecond =
    lastTap !== undefined &&
    timeStamp - lastTap.timeStamp < DOUBLE_TAP.milliseconds &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.reach;
  if (!isSecond) lastTap = { pageX, pageY, timeStamp };
  return isSecond;
}
