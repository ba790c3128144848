import { MINUTE } from '../../domain/time';
import { FEATURES } from '../../functions/src/features';
import type { Services } from '../../functions/src/services';

/** The emulator never fires a schedule, so a timer runs each job in its place. */
export function startJobs(services: Services): void {
  for (const [name, job] of FEATURES.flatMap(feature => Object.entries(feature.jobs ?? {}))) {
    const run = () =>
      job
        .run(services, services.clock())
        .catch(error => console.error(`The job ${name} failed`, error));
    setInterval(run, job.everyMinutes * MINUTE);
  }
}
