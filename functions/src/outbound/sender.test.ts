import { once } from 'node:events';
import { createServer } from 'node:net';
import { createOutboundSender } from './sender';

let server;
afterEach(() => server.close());

test.each([
  ['a private address', 'https', '127.0.0.1', /private IP address/],
  ['a name that leads to a private address', 'https', 'localhost', /private IP address/],
  ['plain HTTP', 'http', '127.0.0.1', /Protocol "http:" not supported/],
])('%s is refused before any connection is made', async (_, scheme, host, reason) => {
  const onConnection = jest.fn(socket => socket.destroy());
  server = createServer(onConnection).listen(0, host);
  await once(server, 'listening');

  const posting = createOutboundSender().post(
    `${scheme}://${host}:${server.address().port}/`,
    {},
    '{}',
  );

  await expect(posting).rejects.toThrow(reason);
  expect(onConnection).not.toHaveBeenCalled();
});
