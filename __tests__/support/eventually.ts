import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing, and returns what it returned. */
export async function eventually(check, timeout = 40_000) {
  const deadline = performance.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
