import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { liveOutside, vendorSecrets } from './liveOutside';

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'settings-'))));
afterEach(() => rmSync(folder, { recursive: true }));

test('a deployment with no client ids binds no secrets', () => {
  expect(vendorSecrets(folder, 'ours')).toEqual([]);
});

test('a vendor’s secret is bound once the project’s settings give its client id', () => {
  writeFileSync(join(folder, '.env.ours'), 'GOOGLE_CLIENT_ID=abc\nMETA_CLIENT_ID=\n');
  writeFileSync(join(folder, '.env.theirs'), 'MICROSOFT_CLIENT_ID=abc\n');

  expect(vendorSecrets(folder, 'ours')).toEqual(['GOOGLE_CLIENT_SECRET']);
});

test('a vendor needs both its client id and its secret', () => {
  const settings = { GOOGLE_CLIENT_ID: 'a', META_CLIENT_ID: 'b', META_CLIENT_SECRET: 'c' };
  expect(liveOutside(settings).apps).toEqual({ meta: { clientId: 'b', clientSecret: 'c' } });
});
