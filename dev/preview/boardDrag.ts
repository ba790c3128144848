// On a phone, a drag that has begun has its touch to itself. A browser would also
// scroll as the finger moves, and click as the mouse lets go.

const isDragging = () => document.querySelector('[data-testid="lifted-card"]') !== null;
let endedADrag = false;

addEventListener('touchmove', event => isDragging() && event.preventDefault(), {
  capture: true,
  passive: false,
});
addEventListener('pointerup', () => (endedADrag = isDragging()), { capture: true });
addEventListener(
  'click',
  event => {
    if (endedADrag) event.stopPropagation();
    endedADrag = false;
  },
  { capture: true },
);
