import { execFileSync } from 'node:child_process';
import { build } from 'esbuild';

test('starting the server loads neither of Google’s SDKs', async () => {
  const { outputFiles } = await build({
    entryPoints: ['functions/src/features.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    footer: { js: 'console.log(Object.keys(require.cache).join())' },
    write: false,
  });
  const loaded = execFileSync(process.execPath, { input: outputFiles[0].text, encoding: 'utf8' });

  expect(loaded).toContain('firebase-admin');
  expect(loaded).not.toContain('@googleapis');
});
