import { spawnSync } from 'node:child_process';

const SETTINGS = {
  FIREBASE_PROJECT_ID: 'a-project',
  FIREBASE_API_KEY: 'a-key',
  FIREBASE_APP_ID: 'an-app',
};

function compileEntry(settings) {
  const script = "require('@babel/core').transformFileSync('index.js').code";
  const env = { ...process.env, ...settings };
  return spawnSync(process.execPath, ['--print', script], { env, encoding: 'utf8' });
}

test('the release entry is built with its Firebase settings', () => {
  expect(compileEntry(SETTINGS).stdout).toContain('"a-project"');
});

test('a blank setting fails the build, by name', () => {
  const { status, stderr } = compileEntry({ ...SETTINGS, FIREBASE_APP_ID: '' });

  expect(status).toBe(1);
  expect(stderr).toContain('FIREBASE_APP_ID must be set');
});
