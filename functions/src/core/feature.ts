import type { Response } from 'express';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import type { Services } from '../services';
import type { Handler } from './handlers';

export type Route = (services: Services, request: Request, response: Response) => Promise<void>;

export interface Job {
  everyMinutes: 1 | 5 | 15 | 60;
  run(services: Services, now: number): Promise<void>;
}

/** Runs at least once for each new document, in any order. */
export interface Watcher {
  document: string;
  run(services: Services, created: DocumentSnapshot): Promise<void>;
}

/** What a feature serves. Each key, and each group of calls, is deployed as a function of that name. */
export interface Feature {
  calls?: Handler[];
  routes?: Record<string, Route>;
  jobs?: Record<string, Job>;
  watchers?: Record<string, Watcher>;
}
