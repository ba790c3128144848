import { askStandIns } from '../client';
import type { Account } from './accounts';

/** Makes one of the `HAPPENINGS` happen. Gives the status that DealDori answered with, if it was told. */
export function happen(account: string, happening: string, input = {}): Promise<number | null> {
  const query = new URLSearchParams({ account });
  return askStandIns(`/outside/happen?${query}`, { ...input, happening });
}

/** What the services hold for an account, and a new token that opens it. */
export function readAccount(account: string): Promise<Account & { accessToken: string }> {
  return askStandIns(`/outside/account?${new URLSearchParams({ account })}`);
}
