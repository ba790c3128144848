import { execFileSync } from 'node:child_process';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { LOOPBACK } from '../../../dev/ports';
import { createOutboundSender } from '../../../functions/src/outbound/sender';
import { BRIEFLY, closedPort, listen } from './troubledServers';

const SELF_SIGN = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -keyout - -subj /CN=test -addext subjectAltName=IP:${LOOPBACK}`;

/** A key and its certificate. */
const pem = execFileSync('openssl', SELF_SIGN.split(' '), { stdio: 'pipe' });

const serve = handler => listen(createServer({ key: pem, cert: pem }, handler));

/** The real sender, with an agent that admits the test's own server and nothing else. */
function postTo(port, { ca = [pem], timeout } = {}) {
  const filter = address => address === LOOPBACK;
  const agent = new RequestFilteringHttpsAgent({ allowPrivateIPAddress: true, filter, ca });
  const url = `https://${LOOPBACK}:${port}/hook`;
  return createOutboundSender(agent, timeout).post(url, { 'webhook-id': 'one' }, '{"name":"मीरा"}');
}

test('the headers and the body arrive as they were given', async () => {
  let received;
  const port = await serve(async (request, response) => {
    received = [request.method, request.headers['webhook-id'], await text(request)];
    response.end();
  });

  expect(await postTo(port)).toMatchObject({ status: 200 });
  expect(received).toEqual(['POST', 'one', '{"name":"मीरा"}']);
});

test.each([403, 410, 429, 503])(
  'an answer of %i is passed on, with its Retry-After',
  async status => {
    const port = await serve((_, response) =>
      response.writeHead(status, { 'retry-after': '120' }).end(),
    );
    expect(await postTo(port)).toEqual({ status, retryAfter: '120' });
  },
);

test('a redirect is not followed', async () => {
  const handler = jest.fn((_, response) => response.writeHead(307, { location: '/other' }).end());

  expect(await postTo(await serve(handler))).toMatchObject({ status: 307 });
  expect(handler).toHaveBeenCalledTimes(1);
});

test('an answer whose body never ends counts by its status', async () => {
  const port = await serve((_, response) => response.write('…'));
  expect(await postTo(port)).toMatchObject({ status: 200 });
});

test('a refused connection is no reply', async () => {
  await expect(postTo(await closedPort())).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('a dropped connection is no reply', async () => {
  const port = await serve(request => request.socket.destroy());
  await expect(postTo(port)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a server that hangs is given up on', async () => {
  const port = await serve(jest.fn());
  await expect(postTo(port, { timeout: BRIEFLY })).rejects.toMatchObject({ name: 'AbortError' });
});

test('nothing is posted to a server whose certificate is not trusted', async () => {
  const handler = jest.fn();

  await expect(postTo(await serve(handler), { ca: [] })).rejects.toThrow(/self-signed/);
  expect(handler).not.toHaveBeenCalled();
});
