import { setTimeout as sleep } from 'node:timers/promises';
import { startProcess } from '../backend/processes';
import { ports, urls } from '../ports';

/** Starts the browser preview, and resolves once it answers. */
export async function startPreview(): Promise<void> {
  const vite = startProcess('vite', ['dev/preview', '--logLevel=warn'], {
    env: { ...process.env, EMULATOR_PORTS: JSON.stringify(ports) },
  });
  while (
    !(await fetch(urls.preview).then(
      response => response.ok,
      () => false,
    ))
  ) {
    if (vite.exitCode !== null) throw new Error('The preview did not start');
    await sleep(250);
  }
}
