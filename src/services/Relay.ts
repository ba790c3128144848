/** Passes on what the phone asks the app to open. One that comes before the screens are up waits for them. */
export class Relay<T> {
  private listener?: (request: T) => void;
  private waiting?: T;

  report(request: T): void {
    this.waiting = this.listener ? undefined : request;
    this.listener?.(request);
  }

  listen(listener: (request: T) => void): () => void {
    this.listener = listener;
    if (this.waiting) this.report(this.waiting);
    return () => {
      this.listener = undefined;
    };
  }
}
