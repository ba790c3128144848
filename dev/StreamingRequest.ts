import { request, type ClientRequest, type IncomingHttpHeaders } from 'node:http';

const [UNSENT, OPENED, HEADERS_RECEIVED, LOADING, DONE] = [0, 1, 2, 3, 4];

/**
 * As much of a phone's XMLHttpRequest as Firestore's React Native build uses. Its listeners read a
 * reply while it arrives, and the versions published for Node show none of it until it ends.
 */
export class StreamingRequest {
  readyState = UNSENT;
  status = 0;
  responseText = '';
  onreadystatechange: (() => void) | null = null;

  private request?: ClientRequest;
  private responseHeaders: IncomingHttpHeaders = {};

  open(method: string, url: string): void {
    // With no agent, no request meets a pooled connection that the emulator has just closed.
    this.request = request(url, { method, agent: false }, response => {
      this.status = response.statusCode ?? 0;
      this.responseHeaders = response.headers;
      this.reach(HEADERS_RECEIVED);
      response.setEncoding('utf8');
      response.on('data', text => {
        this.responseText += text;
        this.reach(LOADING);
      });
      response.on('end', () => this.reach(DONE));
      response.on('error', () => this.fail());
    });
    this.request.on('error', () => this.fail());
    this.reach(OPENED);
  }

  setRequestHeader(name: string, value: string): void {
    this.request?.setHeader(name, value);
  }

  send(body?: string): void {
    this.request?.end(body);
  }

  abort(): void {
    this.readyState = DONE;
    this.request?.destroy();
  }

  getResponseHeader(name: string): string | null {
    return this.responseHeaders[name.toLowerCase()]?.toString() ?? null;
  }

  getAllResponseHeaders(): string {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  /** A status of 0 is how XMLHttpRequest tells of a network error. */
  private fail() {
    this.status = 0;
    this.reach(DONE);
  }

  private reach(state: number) {
    if (this.readyState === DONE) return;
    this.readyState = state;
    this.onreadystatechange?.();
  }
}
