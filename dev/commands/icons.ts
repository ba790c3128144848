import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../../e2e/support/chromium';
import { palettes } from '../../src/theme/palettes';
import { runCommand } from '../backend/processes';
import { GRADIENT_DRAWABLE, iconSvg, markDrawable, markSvg } from '../icons/drawings';

const RES = 'android/app/src/main/res';
const ASSETS = 'ios/DealDori/Images.xcassets';

/** As on the app's own LaunchScreen, so that the mark stays put when that takes over. */
const LAUNCH_MARK = 96;
const WHITE = palettes.light.onGradient;

const VECTORS = {
  [`${RES}/drawable/ic_launcher_background.xml`]: GRADIENT_DRAWABLE,
  [`${RES}/drawable/ic_launcher_foreground.xml`]: markDrawable(108, 48, WHITE),
  [`${RES}/drawable/ic_notification.xml`]: markDrawable(24, 24, WHITE),
  [`${RES}/drawable/launch_mark.xml`]: markDrawable(288, LAUNCH_MARK, '@color/accent'),
  [`${ASSETS}/LaunchMark.imageset/light.svg`]: markSvg(LAUNCH_MARK, palettes.light.accent),
  [`${ASSETS}/LaunchMark.imageset/dark.svg`]: markSvg(LAUNCH_MARK, palettes.dark.accent),
};

/** Android 7 has no adaptive icons. iOS rounds its own corners, and refuses transparency. */
const PICTURES = [
  ...Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }).map(
    ([density, size]) => ({ path: `${RES}/mipmap-${density}/ic_launcher.png`, size, rounding: 22 }),
  ),
  { path: `${ASSETS}/AppIcon.appiconset/icon.png`, size: 1024, rounding: 0 },
];

runCommand(async () => {
  for (const [path, text] of Object.entries(VECTORS)) writeFileSync(path, text);

  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, size, rounding } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${iconSvg(rounding)}</body>`);
    await page.screenshot({ path, omitBackground: rounding > 0 });
  }
  await browser.close();
  console.log(`The icons are drawn in ${RES} and ${ASSETS}.`);
  return true;
});
