import type { WorkspaceData } from '../../core/workspaceData';
import { addOptIn } from '../../sequences/optIns';
import { addOptOut, refreshMark } from '../../sequences/optOuts';
import type { Services } from '../../services';
import { leadsOf, remember, type Person } from './people';

type Preference = 'stop' | 'resume';

/** The whole message, so that "near the bus stop" opts nobody out. "Stop promotions" is Meta's own button. */
const STOP = /^\s*(stop( promotions| all)?|unsubscribe|स्टॉप|रोकें|बंद( करो| करें)?)[\s.!।]*$/i;
const START = /^\s*(start|स्टार्ट)[\s.!।]*$/i;

export function preferenceIn(text: string): Preference | undefined {
  if (STOP.test(text)) return 'stop';
  return START.test(text) ? 'resume' : undefined;
}

/** Webhooks come in any order, so the preference with the latest `at` stands. In a tie, a stop does. */
export async function recordPreference(
  services: Services,
  data: WorkspaceData,
  person: Person,
  preference: Preference,
  at: number,
): Promise<void> {
  for (const address of [person.phone, person.userId].filter(each => each !== null)) {
    if (preference === 'stop') await addOptOut(data, address, at, null);
    else await addOptIn(data, address, at);
  }
  const leads = await leadsOf(data, person);
  // A lead that lacks this very phone is tied to the opt-out by the person's id.
  if (leads[0]) await remember(data, person, leads[0].id, at);
  for (const lead of leads) await refreshMark(services, data, lead.id);
}
