import { FakeReminders } from '../../dev/FakeReminders';
import { catchUpInBackground } from '../../src/background/catchUp';
import { writePreference } from '../../src/store/preferences';
import { holdSession } from '../../src/sync/sharedSession';
import { Phone } from '../support/Phone';

/** A phone whose app is closed. Only the system starts it, with no screen. */
class PocketPhone extends Phone {
  reminders = new FakeReminders();
  background = { isInFront: () => false };

  constructor(member) {
    super();
    this.member = member;
  }

  runTask = (timeUp = new AbortController().signal) => catchUpInBackground(this, timeUp);

  /** The system starts the app, runs its task, and ends it again. */
  async wake(timeUp) {
    await this.start();
    await this.runTask(timeUp);
    await this.quit();
  }

  /** Opens the session as the screens do, for as long as `work` takes. */
  async whileOpen(work) {
    await this.start();
    const hold = holdSession(this, this.member.id);
    try {
      return await work(await hold.opening);
    } finally {
      await hold.release();
      await this.quit();
    }
  }

  async saveOffline(...changes) {
    this.goOffline();
    await this.whileOpen(session => session.save(...changes));
    this.goOnline();
  }

  shownTitles = () => this.reminders.shown.map(notice => notice.title);
  scheduled = () => [...this.reminders.scheduled.values()];
  storedText = () => [...this.storage.values.values()].join();
}

/** The member's phone, synced once and put away. */
export async function pocketPhone(member) {
  const phone = await new PocketPhone(member).setUp(member);
  await writePreference(phone.storage, 'lastUid', member.id);
  await phone.wake();
  return phone;
}
