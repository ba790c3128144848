import type { Push, PushData, PushGateway } from '../domain/alerts/PushGateway';

/** Records each send in memory, and hands it to whoever is listening. */
export class FakePushGateway implements PushGateway {
  readonly sent: Push[] = [];
  private readonly listeners = new Set<(push: Push) => void>();

  async register(): Promise<string> {
    return 'fake-push-token';
  }

  async send(memberId: string, title: string, body: string, data: PushData): Promise<void> {
    const push = { memberId, title, body, data };
    this.sent.push(push);
    this.listeners.forEach(listener => listener(push));
  }

  onReceive(listener: (push: Push) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
