import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const running = new Set<ChildProcess>();

/** A problem for the developer to put right. It is printed without a stack. */
export class SetupError extends Error {}

/** Starts a program that is stopped when the command ends. */
export function startProcess(
  program: string,
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  // In a group of its own, it gets Ctrl-C once, from us. A second would make the emulators quit without saving.
  const child = spawn(program, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  running.add(child);
  child.once('exit', () => running.delete(child));
  return child;
}

/** Runs a program to its end, and says whether it succeeded. */
export async function runProcess(
  program: string,
  args: string[],
  options?: SpawnOptions,
): Promise<boolean> {
  const [code] = await once(startProcess(program, args, options), 'exit');
  return code === 0;
}

let ending: Promise<never> | undefined;

/** Stops every program that the command started, and exits. */
export function endCommand(exitCode: number): Promise<never> {
  ending ??= Promise.all([...running].map(stop)).then(() => process.exit(exitCode));
  return ending;
}

function stop(child: ChildProcess) {
  return child.kill('SIGINT') && once(child, 'exit');
}

/** Runs a command's work. It ends when the work says whether it passed; otherwise on Ctrl-C. */
export function runCommand(work: () => Promise<boolean | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => endCommand(130));
  process.on('uncaughtException', fail);
  work().then(hasPassed => hasPassed === undefined || endCommand(hasPassed ? 0 : 1), fail);
}

export function fail(error: unknown): void {
  if (!ending) console.error(error instanceof SetupError ? error.message : error);
  endCommand(1);
}
