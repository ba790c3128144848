import { createWriteStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import deployed from '../../firebase.json';
import { LOOPBACK, PORT_OFFSET, ports } from '../ports';
import { PROJECT_ID } from '../project';
import { startStandIns } from '../standIns/server';
import { forgetFaults, noteIfFault } from './emulatorFaults';
import { requireFreePorts, requirePrograms } from './prerequisites';
import { fail, SetupError, startProcess } from './processes';

const WORK_FOLDER = resolve(`build/emulators-${PORT_OFFSET}`);
export const EMULATOR_LOG = `build/emulators-${PORT_OFFSET}.log`;

interface Options {
  /** Where to keep the data between runs. Without it, each run starts empty. */
  dataFolder?: string;
  /** Gets a line for each mail, push and webhook. */
  log?: (line: string) => void;
}

/** Starts the three emulators and the stand-ins. The functions are rebuilt as their code changes. */
export async function startBackend({ dataFolder, log = () => {} }: Options = {}): Promise<void> {
  requirePrograms();
  await requireFreePorts(['auth', 'firestore', 'functions', 'smtp', 'standIns']);
  await Promise.all([buildFunctions(), startStandIns(log)]);
  await startEmulators(dataFolder);
}

async function buildFunctions() {
  const build = await context({
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await build.rebuild();
  await build.watch();
}

function startEmulators(dataFolder?: string): Promise<void> {
  mkdirSync(WORK_FOLDER, { recursive: true });
  forgetFaults();
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${writeConfig()}`,
  ];
  if (dataFolder) args.push(`--export-on-exit=${dataFolder}`);
  if (dataFolder && existsSync(dataFolder)) args.push(`--import=${dataFolder}`);

  const emulators = startProcess('firebase', args, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      TMPDIR: WORK_FOLDER,
      TZ: 'UTC',
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Uncapped, a burst of requests starts a worker for each.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
  });
  emulators.once('exit', () => fail(new SetupError(`The emulators stopped. See ${EMULATOR_LOG}.`)));

  const logFile = createWriteStream(EMULATOR_LOG);
  return new Promise((ready, failed) => {
    if (!emulators.stdout) throw new Error('The emulators have no output to read');
    createInterface(emulators.stdout).on('line', line => {
      logFile.write(`${line}\n`);
      noteIfFault(line);
      if (line.includes('Failed to load function'))
        failed(new SetupError(`The functions did not load. See ${EMULATOR_LOG}.`));
      if (line.includes('All emulators ready')) ready();
    });
  });
}

/** The deployed configuration, with the dev entry in place of the real one. */
function writeConfig(): string {
  const at = (port: number) => ({ host: process.env.EMULATOR_HOST ?? LOOPBACK, port });
  const config = {
    firestore: deployed.firestore,
    functions: { source: 'dev/functions', runtime: deployed.functions.runtime },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
      functions: at(ports.functions),
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
    },
  };
  const path = `firebase.local-${PORT_OFFSET}.json`;
  writeFileSync(path, JSON.stringify(config, null, 2));
  return path;
}
