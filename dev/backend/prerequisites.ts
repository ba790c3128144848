import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK, ports } from '../ports';
import type { Ports } from '../project';
import { SetupError } from './processes';

const PROGRAMS = {
  java: 'Java is not installed. The Firestore emulator needs it: install a JDK, version 21 if you have the choice.',
  firebase:
    'The Firebase CLI is not installed. Install it with: npm install --global firebase-tools',
};

/** The one port on the Fetch standard's block list that a multiple of 1000 can lead to. */
const REFUSED_BY_BROWSERS = 10080;

export function requirePrograms(): void {
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    const { status } = spawnSync(program, ['--version'], {
      env: { ...process.env, NO_UPDATE_NOTIFIER: '1' },
    });
    if (status !== 0) throw new SetupError(advice);
  }
}

export async function requireFreePorts(names: (keyof Ports)[]): Promise<void> {
  for (const name of names) {
    if (ports[name] === REFUSED_BY_BROWSERS)
      throw new SetupError(
        `Browsers refuse port ${ports[name]} (${name}). Choose another PORT_OFFSET.`,
      );
    const probe = createServer().listen(ports[name], LOOPBACK);
    try {
      await once(probe, 'listening');
    } catch (cause) {
      throw new SetupError(
        `Port ${ports[name]} (${name}) is in use. Stop what is using it, or set PORT_OFFSET=1000.`,
        { cause },
      );
    }
    await once(probe.close(), 'close');
  }
}
