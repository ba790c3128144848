import { urls } from '../../dev/ports';
import { services } from '../support/server';

const open = (path, headers = {}) => fetch(`${urls.functions}/legal/${path}`, { headers });
const read = async (path, headers) => (await open(path, headers)).text();

describe.each([
  ['privacy', 'DealDori privacy notice', 'DealDori की निजता सूचना'],
  ['delete-account', 'Delete your DealDori account', 'अपना DealDori खाता हटाएँ'],
])('/%s', (path, english, hindi) => {
  test('names the operator and their address', async () => {
    const { name, email } = services.settings.operator;
    const page = await read(path);
    expect(page).toContain(name);
    expect(page).toContain(`mailto:${email}`);
  });

  test('follows the browser’s language, unless the link names one', async () => {
    const inHindi = { 'accept-language': 'hi-IN,en;q=0.5' };
    expect(await read(path, inHindi)).toContain(`<h1>${hindi}</h1>`);
    expect(await read(`${path}?lang=en`, inHindi)).toContain(`<h1>${english}</h1>`);
  });
});

test('a page may run no script, and no other site may frame it', async () => {
  const policy = (await open('privacy')).headers.get('content-security-policy');
  expect(policy).toMatch(/^default-src 'none';.*frame-ancestors 'none'$/);
});

test('the home page says what the app does with Google’s data, and links to the privacy notice', async () => {
  const page = await read('');
  expect(page).toContain('If you connect Gmail');
  expect(page).toContain(`href="${services.settings.publicUrl}/legal/privacy?lang=en"`);
});

test.each([
  ['legal/privacy?lang=hi', 'DealDori की निजता सूचना'],
  ['legal?lang=en', 'DealDori'],
])('a proxy may leave the function’s name on the path, as in /%s', async (path, title) => {
  expect(await read(path)).toContain(`<h1>${title}</h1>`);
});

test('any other path is not found', async () => {
  expect((await open('terms')).status).toBe(404);
});
