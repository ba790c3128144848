import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, resolve, sep } from 'node:path';
import { runCommand, runProcess, SetupError } from '../backend/processes';

const HERMESC_FOLDERS: Partial<Record<string, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
};

function findHermesc(): string {
  const fromReactNative = createRequire(require.resolve('react-native/package.json'));
  const compiler = dirname(fromReactNative.resolve('hermes-compiler/package.json'));
  return join(compiler, 'hermesc', HERMESC_FOLDERS[process.platform] ?? 'win64-bin', 'hermesc');
}

async function bundle(platform: string) {
  const script = `build/${platform}/index.bundle`;
  const bytecode = `build/${platform}/index.hbc`;
  mkdirSync(dirname(script), { recursive: true });

  const isBundled = await runProcess('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${dirname(script)}`,
  ]);
  if (!isBundled) throw new SetupError(`The ${platform} bundle could not be made.`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  const fromDev = sources.filter(source => resolve(source).startsWith(resolve('dev') + sep));
  if (fromDev.length > 0)
    throw new SetupError(`The ${platform} bundle holds dev code:\n${fromDev.join('\n')}`);

  const isCompiled = await runProcess(findHermesc(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);
  if (!isCompiled) throw new SetupError(`Hermes could not compile the ${platform} bundle.`);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB`);
}

runCommand(async () => {
  // These bundles are only checked and measured, so they need no real project.
  for (const name of ['FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY', 'FIREBASE_APP_ID'])
    process.env[name] = 'bundle-check';
  await Promise.all(['android', 'ios'].map(bundle));
  return true;
});
