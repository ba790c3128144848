import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { build } from 'esbuild';
import lock from '../../functions/package-lock.json';
import deployed from '../../functions/package.json';
import root from '../../package.json';

let bundle;
beforeAll(async () => {
  bundle = await build({
    entryPoints: ['functions/src/index.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });
});

test('the deployed package lists every package that the bundle imports', () => {
  const imported = bundle.metafile.outputs['index.js'].imports
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  expect(imported).toContain('firebase-admin');
  expect(imported.filter(name => !deployed.dependencies[name])).toEqual([]);
});

test('its versions are the exact ones that the tests ran on', () => {
  expect({ ...root.dependencies, ...root.devDependencies }).toMatchObject(deployed.dependencies);
  expect(Object.values(deployed.dependencies).filter(range => !/^[\d.]+$/.test(range))).toEqual([]);
});

test('its lock file is for those versions', () => {
  expect(lock.packages[''].dependencies).toEqual(deployed.dependencies);
});

test('the example settings name every setting and secret', () => {
  const example = readFileSync('functions/.env.example', 'utf8');
  const names = [...bundle.outputFiles[0].text.matchAll(/\.define\w+\)\(\s*"([A-Z_]+)"/g)].map(
    match => match[1],
  );
  expect(names).toContain('SIGNING_KEY');
  expect(names.filter(name => !example.includes(name))).toEqual([]);
});
