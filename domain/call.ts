import type { z } from 'zod';

/**
 * The contract of one server call, shared by its caller and its handler. The
 * calls of a group are served by one callable, so they share a warm instance.
 */
export interface Call<Schema extends z.ZodType, Result> {
  group: string;
  name: string;
  input: Schema;
  /** Carries the result's type; never set. */
  result?: Result;
}

/** `const call = callsOf('sync')`, then `call('clock', schema).returning<number>()`. */
export function callsOf(group: string) {
  return <Schema extends z.ZodType>(name: string, input: Schema) => ({
    returning: <Result = null>(): Call<Schema, Result> => ({ group, name, input }),
  });
}

export const FUNCTIONS_REGION = 'asia-south1';

/** How long either end waits for a call. Imports and handovers need minutes. */
export const CALL_TIMEOUT_SECONDS = 300;
