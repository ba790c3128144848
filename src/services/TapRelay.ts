import type { Subject } from '../../domain/reminders/reminder';

/** Passes on taps on notifications. One that comes before the screens are up waits for them. */
export class TapRelay {
  private listener?: (subject: Subject) => void;
  private waiting?: Subject;

  report(subject: Subject): void {
    this.waiting = this.listener ? undefined : subject;
    this.listener?.(subject);
  }

  listen(listener: (subject: Subject) => void): () => void {
    this.listener = listener;
    if (this.waiting) this.report(this.waiting);
    return () => {
      this.listener = undefined;
    };
  }
}
