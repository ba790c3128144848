import { selectLead, selectLeads } from '../../src/store/selectors/leads';
import { selectRefusedOps, selectWaitingOps } from '../../src/store/selectors/pending';
import { openSession } from '../../src/sync/session';
import { eventually } from './eventually';
import { expectListening } from './expectListening';
import { Phone } from './Phone';

/** A phone that runs the app's store and sync, with no screens. */
export class SyncPhone extends Phone {
  session;
  /** How far the member has set the clock ahead since the last sync. */
  clockError = 0;

  constructor(member) {
    super();
    this.member = member;
  }

  async start() {
    await super.start();
    this.session = await openSession(this, this.member.id);
  }

  async quit() {
    const { session } = this;
    this.session = undefined;
    await session?.close();
    await super.quit();
  }

  state = () => this.session.store.getState();
  leads = () => selectLeads(this.state());
  leadNames = () =>
    this.leads()
      .map(lead => lead.name)
      .sort();
  lead = id => selectLead(this.state(), id);
  waiting = () => selectWaitingOps(this.state());
  refused = () => selectRefusedOps(this.state());

  async save(op, payload) {
    const { now } = Date;
    Date.now = () => now() + this.clockError;
    // The op is dated before the save first waits, so nothing else sees this clock.
    const saving = this.session.save({ op, payload });
    Date.now = now;
    return (await saving)[0];
  }

  /** Resolves once the queue is sent and the leads have caught up. */
  synced(timeout) {
    return eventually(() => {
      expect(this.waiting()).toEqual([]);
      expect(this.state().connection.leads).toBe('current');
    }, timeout);
  }
}

export async function syncedPhone(member) {
  const phone = await new SyncPhone(member).setUp(member);
  await eventually(() => expectListening(phone.state()));
  return phone;
}
