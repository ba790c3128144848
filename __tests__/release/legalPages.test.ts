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

test('any other path is not found', async () => {
  expect((await open('terms')).status).toBe(404);
});
