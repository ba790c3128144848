import { Router } from 'express';
import {
  handlersFailingWith,
  pageOf,
  responderHeadersOf,
  stamp,
  type Reply,
  type StoredMail,
} from './accounts';
import { DEV_OUTSIDE } from './settings';

const failure = (status: number, code: string): Reply => [status, { error: { code } }];

const handle = handlersFailingWith({
  revoked: failure(401, 'InvalidAuthenticationToken'),
  rateLimited: failure(429, 'ApplicationThrottled'),
  down: failure(503, 'ServiceUnavailable'),
});

const getUser = handle(({ name }) => [200, { mail: name, userPrincipalName: name }]);

const getDelta = handle((account, request) => {
  const { folder } = request.params;
  const { $filter, $skiptoken, $deltatoken } = request.query;
  const token = $skiptoken ?? $deltatoken;
  // A token holds the stamp that has been reached, and the first request's time filter.
  const [reached = 0, since = 0] = token
    ? String(token).split('-').map(Number)
    : [0, Date.parse(String($filter).replace('receivedDateTime ge ', ''))];
  if (token && reached < account.cursorsFrom && $deltatoken)
    return failure(410, 'SyncStateNotFound');

  const fresh = account.mails.filter(
    mail => mail.folder === folder && mail.stamp > reached && mail.at >= since,
  );
  const size = Number(/maxpagesize=(\d+)/.exec(request.get('prefer') ?? '')?.[1] ?? 10);
  const { items, next } = pageOf(fresh, 0, size);
  const url = `${DEV_OUTSIDE.urls.microsoftGraph}${request.path}`;
  const link = next
    ? { '@odata.nextLink': `${url}?$skiptoken=${items.at(-1)?.stamp}-${since}` }
    : { '@odata.deltaLink': `${url}?$deltatoken=${stamp()}-${since}` };
  const removals = $deltatoken && items.length > 0 ? [{ id: 'gone', '@removed': {} }] : [];
  return [200, { value: [...removals, ...items.map(mail => asMessage(mail, account))], ...link }];
});

function asMessage(mail: StoredMail, { name }: { name: string }) {
  const [from, to] =
    mail.folder === 'inbox' ? [mail.correspondent, name] : [name, mail.correspondent];
  return {
    id: String(mail.stamp),
    internetMessageId: `<${mail.stamp}@example.com>`,
    internetMessageHeaders: responderHeadersOf(mail),
    isDraft: false,
    from: { emailAddress: { address: from } },
    toRecipients: [{ emailAddress: { address: to } }],
    subject: mail.subject,
    bodyPreview: mail.text.slice(0, 255),
    receivedDateTime: new Date(mail.at).toISOString().replace(/\.\d+/, ''),
  };
}

export const outlookRouter = Router()
  .get('/me', getUser)
  .get('/me/mailFolders/:folder/messages/delta', getDelta);
