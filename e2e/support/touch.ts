import { DOUBLE_TAP } from '../../src/components/doubleTap';

const STEPS = 8;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function touchscreenOf(page) {
  const chromium = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => chromium.send('Input.dispatchTouchEvent', { type, touchPoints });
}

function pathBetween(from, to) {
  return Array.from({ length: STEPS }, (_, step) => ({
    x: from.x + ((to.x - from.x) * (step + 1)) / STEPS,
    y: from.y + ((to.y - from.y) * (step + 1)) / STEPS,
  }));
}

/** Puts a finger on the screen, and leaves it there. Playwright's own touchscreen can only tap. */
export async function touchDown(page, start) {
  const touch = await touchscreenOf(page);
  let at = start;
  await touch('touchStart', at);

  return {
    async slideTo(end) {
      for (at of pathBetween(at, { ...at, ...end })) await touch('touchMove', at);
    },
    lift: () => touch('touchEnd'),
  };
}

export async function swipe(page, start, end) {
  const touch = await touchscreenOf(page);
  const [first, ...rest] = pathBetween(start, { ...start, ...end });
  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([touch('touchStart', start), touch('touchMove', first)]);
  for (const point of rest) await touch('touchMove', point);
  await touch('touchEnd');
}

/** Two taps on one spot, as a bouncing thumb gives. They carry their own times, as a phone's do. */
export async function doubleTap(page, locator, apartMs) {
  await locator.tap({ trial: true });
  const touchPoints = [await centreOf(locator)];
  const chromium = await page.context().newCDPSession(page);
  const firstAt = Date.now();

  await page.evaluate(() => (window.isDoubleTapping = true));
  for (const timestamp of [firstAt / 1000, (firstAt + apartMs) / 1000]) {
    await chromium.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await chromium.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await page.waitForTimeout(apartMs);
  }
  await page.waitForTimeout(DOUBLE_TAP.milliseconds);
  await page.evaluate(() => (window.isDoubleTapping = false));
}
