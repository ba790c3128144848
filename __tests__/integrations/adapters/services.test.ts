import { createServer } from 'node:http';
import { LOOPBACK } from '../../../dev/ports';
import { createSheet, setMailSync } from '../../../domain/integrations/calls';
import { HOUR } from '../../../domain/time';
import { runSequences, withEnrolledLead } from '../../automation/automation';
import { callAs, createWorkspace, refusal, services, takeTurnsOn } from '../../support/server';
import { connect, connectNumber, templateStep } from '../support';
import { BRIEFLY, closedPort, listen } from './troubledServers';

takeTurnsOn('sendDueSteps');

const serving = handler => () => listen(createServer(handler));
const answering = (status, body) => serving((_, response) => response.writeHead(status).end(body));

const SERVERS = {
  'refuses the connection': closedPort,
  'refuses the request': answering(403, 'Forbidden'),
  fails: answering(502, '<html>Bad Gateway</html>'),
  'drops the connection': serving(request => request.socket.destroy()),
  hangs: serving(jest.fn()),
};

/** Services in which one of the outside addresses leads to a server in that trouble. */
async function troubled(urlName, trouble) {
  const { outside } = services;
  const urls = { ...outside.urls, [urlName]: `http://${LOOPBACK}:${await SERVERS[trouble]()}` };
  return { outside: { ...outside, urls, ...(trouble === 'hangs' && { timeout: 5 * BRIEFLY }) } };
}

const SHEET = { title: 'Leads', headings: ['Name'], leadCount: 1 };

describe.each([
  ['gmail', 'gmail'],
  ['gmail', 'googleToken'],
  ['outlook', 'microsoftGraph'],
  ['leadAds', 'metaGraph'],
  ['sheets', 'sheets'],
])('%s, when the server at its %s address', (service, urlName) => {
  test.each([
    ['refuses the connection', 'unreachable', 'connected'],
    ['refuses the request', 'restricted', 'error'],
    ['fails', 'unreachable', 'connected'],
    ['drops the connection', 'unreachable', 'connected'],
    ['hangs', 'unreachable', 'connected'],
  ])('%s, reports %s and has the status %s', async (trouble, problem, status) => {
    const { admin } = await createWorkspace();
    await callAs(admin, setMailSync, { isOn: true });
    const connection = await connect(admin, service);
    const overrides = await troubled(urlName, trouble);

    const attempt =
      service === 'sheets'
        ? callAs(admin, createSheet, SHEET, overrides)
        : connection.sync(overrides);
    await expect(attempt).rejects.toMatchObject(refusal(problem));
    expect(await connection.status()).toMatchObject({ problem, status });
  });
});

test.each([
  ['refuses the connection', 1],
  ['refuses the request', 1],
  ['fails', 1],
  ['drops the connection', 0],
  ['hangs', 0],
])(
  'a WhatsApp step goes again only if it cannot have gone: Meta %s, and %i is sent',
  async (trouble, count) => {
    const { admin } = await withEnrolledLead({ phone: '+919876543210', city: 'Pune' }, [
      templateStep(),
    ]);
    const number = await connectNumber(admin);
    await runSequences(0, await troubled('metaGraph', trouble));
    await runSequences(HOUR);

    expect((await number.read()).whatsAppSent).toHaveLength(count);
  },
);
