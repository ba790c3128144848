import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer } from 'node:net';
import { LOOPBACK, ports } from '../../dev/ports';

/** What `answerCall` replies while the database is away, and when a handler throws. */
const SERVER_FAILURES = {
  outage: [503, { status: 'UNAVAILABLE', message: 'Try again later' }],
  crash: [500, { status: 'INTERNAL', message: 'The server failed', details: { crashed: true } }],
};

/** A phone's connection to the emulators. Cutting it drops real sockets, so nothing in the app is told. */
export class Line {
  ports = {};
  /** Takes each new connection in place of the emulators, while something is wrong. */
  fault;
  sockets = new Set();
  servers = [];

  async open() {
    for (const name of ['auth', 'firestore', 'functions']) {
      const server = createServer({ noDelay: true }, near => this.accept(near, name));
      await once(server.listen(0, LOOPBACK), 'listening');
      this.servers.push(server);
      this.ports[name] = server.address().port;
    }
  }

  accept(near, name) {
    this.sockets.add(near);
    near.on('error', () => near.destroy());
    if (this.fault) this.fault(near, name);
    else this.relay(near, ports[name]);
  }

  relay(near, port) {
    const far = connect({ port, host: LOOPBACK, noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      this.sockets.add(from);
      from.on('error', () => to.destroy());
      from.on('close', () => this.sockets.delete(from));
      from.pipe(to);
    }
  }

  setFault(fault) {
    this.fault = fault;
    this.sockets.forEach(socket => socket.destroy());
    this.sockets.clear();
  }

  cut() {
    this.setFault(near => near.destroy());
  }

  /** Requests go out, and nothing comes back. */
  hang() {
    this.setFault(() => {});
  }

  /** Firestore is away, and every call ends in an `outage` or a `crash`. */
  failServer(kind) {
    const [status, error] = SERVER_FAILURES[kind];
    const failing = createHttpServer((_, response) => {
      response.writeHead(status, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ error }));
    });
    this.setFault((near, name) =>
      name === 'functions' ? failing.emit('connection', near) : near.destroy(),
    );
  }

  /** What was left hanging stays so. */
  mend() {
    this.fault = undefined;
  }

  close() {
    this.cut();
    this.servers.forEach(server => server.close());
  }
}
