import { AUTOMATION_UPGRADES } from './automation';
import { TEAM_UPGRADES } from './team';
import type { Upgrades } from './Upgrades';
import { WORK_UPGRADES } from './work';

const UPGRADES: Upgrades = { ...WORK_UPGRADES, ...TEAM_UPGRADES, ...AUTOMATION_UPGRADES };

/**
 * A record of any format, as this release knows it. Whatever is read, from
 * Firestore or from the phone's storage, passes through here.
 */
export function upgraded<T extends object>(collection: string, record: T): T {
  const upgrade = UPGRADES[collection] as ((stored: T) => T) | undefined;
  return upgrade ? upgrade(record) : record;
}
