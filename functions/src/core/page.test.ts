import { palettes } from '../../../src/theme/palettes';
import { html } from './page';
import { PAGE_STYLE } from './pageStyle';

test('a value stays text, in an element or an attribute', () => {
  const name = '"Rao" <& Sons>';
  const escaped = '&quot;Rao&quot; &lt;&amp; Sons&gt;';
  expect(html`<p title="${name}">${name}</p>`.markup).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('nested markup is not escaped twice', () => {
  const parts = ['a&b', 'c'].map(text => html`<b>${text}</b>`);
  expect(html`<p>${parts}</p>`.markup).toBe('<p><b>a&amp;b</b><b>c</b></p>');
});

test('an unmet condition shows nothing, but zero shows', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});

test('pages have the app’s colours', () => {
  const variables = [...PAGE_STYLE.matchAll(/--(\w+): (.+?);/g)];
  expect(variables).not.toEqual([]);
  for (const [, role, color] of variables)
    expect([palettes.light[role], palettes.dark[role]]).toContain(color);
});
