import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK } from '../../../dev/ports';

/** How long an adapter waits for a server that hangs. */
export const BRIEFLY = 300;

const started = [];
const sockets = [];
afterEach(() => {
  for (const socket of sockets.splice(0)) socket.destroy();
  for (const server of started.splice(0)) server.close();
});

/** Serves on a free port of this computer until the test ends. Gives the port. */
export async function listen(server) {
  const listening = server.listen(0, LOOPBACK);
  listening.on('connection', socket => sockets.push(socket));
  started.push(listening);
  await once(listening, 'listening');
  return listening.address().port;
}

/** The port of a server of ours that has just closed, and so refuses connections. */
export async function closedPort() {
  const server = createServer();
  const port = await listen(server);
  await once(server.close(), 'close');
  return port;
}
