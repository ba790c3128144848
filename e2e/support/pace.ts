import { DOUBLE_TAP } from '../../src/components/doubleTap';

/**
 * A journey taps faster than a person can, and the app takes two quick taps on one spot for one.
 * So each tapped spot is covered for that long, and Playwright waits for it as for any overlay.
 */
export function paceTaps(context) {
  return context.addInitScript(({ milliseconds, reach }) => {
    function cover({ clientX, clientY }) {
      if (window.isDoubleTapping) return;
      const lid = document.body.appendChild(document.createElement('div'));
      lid.style.cssText = `position: fixed; z-index: 9999; width: ${2 * reach}px; height: ${2 * reach}px; left: ${clientX - reach}px; top: ${clientY - reach}px`;
      setTimeout(() => lid.remove(), milliseconds);
    }
    addEventListener('click', cover, true);
  }, DOUBLE_TAP);
}
