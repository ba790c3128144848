import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK, ports } from '../../dev/ports';

/** A phone's connection to the emulators. Cutting it drops real sockets, so nothing in the app is told. */
export class Line {
  ports = {};
  isCut = false;
  sockets = new Set();
  servers = [];

  async open() {
    for (const name of ['auth', 'firestore', 'functions']) {
      const server = createServer({ noDelay: true }, near => this.relay(near, ports[name]));
      await once(server.listen(0, LOOPBACK), 'listening');
      this.servers.push(server);
      this.ports[name] = server.address().port;
    }
  }

  relay(near, port) {
    if (this.isCut) return near.destroy();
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

  cut() {
    this.isCut = true;
    this.sockets.forEach(socket => socket.destroy());
  }

  mend() {
    this.isCut = false;
  }

  close() {
    this.cut();
    this.servers.forEach(server => server.close());
  }
}
