import type { Alert, AlertText } from './alert';

/** Travels with a push, so that the phone can open its lead and knows what it has shown. */
export type PushData = Pick<Alert, 'id' | 'kind' | 'leadId'>;

export interface Push extends AlertText {
  memberId: string;
  data: PushData;
}

/** What a push provider's adapter implements. The phone registers and receives; the server sends. */
export interface PushGateway {
  /** Ties this phone to the signed-in member at the provider, and gives the phone's token. */
  register(): Promise<string>;
  send(memberId: string, title: string, body: string, data: PushData): Promise<void>;
  /** Returns a function that stops listening. */
  onReceive(listener: (push: Push) => void): () => void;
}
