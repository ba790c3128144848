import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type Request } from 'firebase-functions/https';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { CALL_TIMEOUT_SECONDS, FUNCTIONS_REGION } from '../../../domain/call';
import type { Services } from '../services';
import { answerCall } from './answerCall';
import type { Feature, Job } from './feature';

/** Bounds the bill under a flood. It still serves 1,600 requests, or 20 imports, at once. */
const MOST_INSTANCES = 20;

/** Cloud Run's own number of requests that share one instance, and so its memory. */
const USUAL_CONCURRENCY = 80;

/** A call of these groups can hold hundreds or thousands of leads in memory. */
const LOWER_CONCURRENCY: Partial<Record<string, number>> = {
  importing: 1,
  members: 4,
  setup: 4,
  bulk: 20,
  sync: 30,
};

/** Turns features into Cloud Functions, by deployed name. */
export function createFunctions(
  features: Feature[],
  buildServices: () => Services,
  secrets: GlobalOptions['secrets'] = [],
) {
  setGlobalOptions({
    region: FUNCTIONS_REGION,
    memory: '512MiB',
    maxInstances: MOST_INSTANCES,
    timeoutSeconds: CALL_TIMEOUT_SECONDS,
    secrets,
  });

  // Built on first use: settings and secrets cannot be read while deploying.
  let built: Services | undefined;
  const services = () => (built ??= buildServices());

  const functions: Record<string, unknown> = {};
  const handlers = features.flatMap(feature => feature.calls ?? []);
  for (const group of new Set(handlers.map(handler => handler.group))) {
    const inGroup = handlers.filter(handler => handler.group === group);
    const concurrency = LOWER_CONCURRENCY[group] ?? USUAL_CONCURRENCY;
    functions[group] = onCall({ concurrency }, request => answerCall(services(), inGroup, request));
  }

  for (const { routes = {}, jobs = {}, watchers = {} } of features) {
    for (const [name, route] of Object.entries(routes)) {
      functions[name] = onRequest((request, response) => {
        dropOwnName(request, name);
        return route(services(), request, response);
      });
    }
    for (const [name, job] of Object.entries(jobs)) {
      functions[name] = onSchedule({ schedule: cronOf(job), maxInstances: 1 }, () =>
        job.run(services(), services().clock()),
      );
    }
    for (const [name, { document, run }] of Object.entries(watchers)) {
      functions[name] = onDocumentCreated(
        { document, retry: true },
        ({ data }) => data && run(services(), data),
      );
    }
  }
  return functions;
}

/** cloudfunctions.net takes a function's name off the path. A proxy on the operator's own domain leaves it on. */
function dropOwnName(request: Request, name: string): void {
  request.url = request.url.replace(new RegExp(`^/${name}(?:/|(?=\\?)|$)`), '/');
}

/** Cron's minutes end at 59. */
function cronOf({ everyMinutes }: Job): string {
  return everyMinutes === 60 ? '0 * * * *' : `*/${everyMinutes} * * * *`;
}
