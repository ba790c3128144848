import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { pushesTo } from '../../dev/standIns/client';
import { MINUTE } from '../../domain/time';
import { alerts } from '../../functions/src/alerts';
import { services } from '../support/server';

/** A time in India in March 2020. Nothing in any other test's workspace is due that long ago. */
export const inIndia = (time, day = 10) => Date.parse(`2020-03-${day}T${time}+05:30`);

/** Runs a job. Whatever runs there should have been since its last one were missed. */
export const runLate = (name, now, overrides = {}) =>
  alerts.jobs[name].run({ ...services, ...overrides }, now);

/** Runs a job as its schedule does, a minute after the run before. */
export async function runOnTime(name, now, overrides = {}) {
  await ranAMinuteBefore(name, now);
  await runLate(name, now, overrides);
}

/** The same in a process of its own, since Jest's is in India's zone. Gives that process's zone. */
export async function runOnTimeInUtc(name, now) {
  await ranAMinuteBefore(name, now);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', require.resolve('./runJob.ts'), name, String(now)],
    { env: { ...process.env, TZ: 'UTC' } },
  );
  return stdout.trim();
}

function ranAMinuteBefore(name, now) {
  return services.db.doc(`jobs/${name}`).set({ reachedAt: new Date(now - MINUTE) });
}

export const titlesPushedTo = async member => (await pushesTo(member.id)).map(push => push.title);
