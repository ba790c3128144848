const LARGE_TEXT = 1.4;

/** With PHOTOGRAPH=1, saves the screen to build/screens in light, in dark, and with large text. */
export async function photograph(page, name) {
  if (!process.env.PHOTOGRAPH) return;
  async function save(variant) {
    // Lets sheets and lists come to rest.
    await page.waitForTimeout(700);
    await page.screenshot({ path: `build/screens/${name}.${variant}.png` });
  }

  await save('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await save('dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(200);
  const enlarging = await page.evaluateHandle(enlargeText, LARGE_TEXT);
  await save('large');
  await enlarging.evaluate(style => style.remove());
}

/** The browser has no font scale, so each text is given a larger size of its own. Runs in the page. */
function enlargeText(scale) {
  const rules = [...document.querySelectorAll('[dir=auto], input, textarea')].map(
    (element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.text = index;
      const height = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
      return `[data-text="${index}"] { font-size: ${parseFloat(fontSize) * scale}px !important; line-height: ${height} !important }`;
    },
  );
  return document.head.appendChild(
    Object.assign(document.createElement('style'), { textContent: rules.join('\n') }),
  );
}
