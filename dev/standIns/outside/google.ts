import escapeHtml from 'escape-html';
import { json, Router } from 'express';
import {
  handlersFailingWith,
  pageOf,
  responderHeadersOf,
  stamp,
  type Reply,
  type StoredMail,
} from './accounts';
import { BY_HAND_URL } from './settings';

const LABELS = { inbox: 'INBOX', sentitems: 'SENT', drafts: 'DRAFT' };

const failure = (code: number, reason: string): Reply => [
  code,
  { error: { code, message: reason, errors: [{ reason }] } },
];

const handle = handlersFailingWith({
  revoked: failure(401, 'authError'),
  rateLimited: failure(429, 'rateLimitExceeded'),
  down: failure(503, 'backendError'),
});

/** Google leaves an empty list out of its reply. */
const unlessEmpty = <T>(items: T[]) => (items.length > 0 ? items : undefined);

const idOf = (mail: StoredMail) => mail.stamp.toString(16);

const getProfile = handle(({ name }) => [200, { emailAddress: name, historyId: String(stamp()) }]);

const listMessages = handle(({ mails }, { query }) => {
  const after = Number(String(query.q).replace('after:', '')) * 1000;
  const newestFirst = mails.filter(mail => mail.at >= after).reverse();
  const { items, next } = pageOf(newestFirst, query.pageToken, Number(query.maxResults));
  const messages = items.map(mail => ({ id: idOf(mail) }));
  return [200, { messages: unlessEmpty(messages), nextPageToken: next }];
});

const listHistory = handle(({ mails, cursorsFrom }, { query }) => {
  const start = Number(query.startHistoryId);
  if (start < cursorsFrom) return failure(404, 'notFound');
  const added = mails.filter(mail => mail.stamp > start);
  const { items, next } = pageOf(added, query.pageToken, Number(query.maxResults));
  const history = items.map(mail => ({
    id: String(mail.stamp),
    messagesAdded: [{ message: { id: idOf(mail) } }],
  }));
  return [200, { history: unlessEmpty(history), nextPageToken: next, historyId: String(stamp()) }];
});

const getMessage = handle(({ name, mails }, { params, query }) => {
  const mail = mails.find(each => idOf(each) === params.id);
  if (!mail) return failure(404, 'notFound');
  const them = `"Surname, Name" <${mail.correspondent}>`;
  const [From, To] = mail.folder === 'inbox' ? [them, name] : [name, them];
  const usual = { From, To, Subject: mail.subject, 'Message-Id': `<${mail.stamp}@example.com>` };
  const wanted = String(query.metadataHeaders).toLowerCase().split(',');
  const headers = Object.entries(usual)
    .map(([key, value]) => ({ name: key, value }))
    .concat(responderHeadersOf(mail))
    .filter(header => wanted.includes(header.name.toLowerCase()));
  const message = {
    id: params.id,
    labelIds: [LABELS[mail.folder]],
    snippet: escapeHtml(mail.text.slice(0, 200)),
    internalDate: String(mail.at),
    payload: { headers },
  };
  return [200, message];
});

const createSpreadsheet = handle((account, { body }) => {
  const id = `sheet-${stamp()}`;
  const rowCount = body.sheets?.[0]?.properties?.gridProperties?.rowCount ?? 1000;
  account.spreadsheets.push({ id, title: body.properties.title, rowCount, rows: [] });
  const query = new URLSearchParams({ account: account.name });
  return [200, { spreadsheetId: id, spreadsheetUrl: `${BY_HAND_URL}/sheets/${id}?${query}` }];
});

const updateValues = handle(({ spreadsheets }, { params, query, body }) => {
  const sheet = spreadsheets.find(({ id }) => id === params.id);
  if (!sheet) return failure(404, 'notFound');
  const firstRow = Number(String(params.range).replace('A', '')) - 1;
  if (!(firstRow < sheet.rowCount)) return failure(400, 'badRequest');

  const asEntered = (cell: unknown) =>
    query.valueInputOption !== 'RAW' && /^[=+]/.test(String(cell)) ? '#FORMULA' : cell;
  const values: unknown[][] = body.values;
  values.forEach((row, index) => (sheet.rows[firstRow + index] = row.map(asEntered)));
  return [200, { updatedRows: values.length }];
});

const updateSpreadsheet = handle(({ spreadsheets }, { params, body }) => {
  const sheet = spreadsheets.find(({ id }) => `${id}:batchUpdate` === params.idAndMethod);
  if (!sheet) return failure(404, 'notFound');
  sheet.title = body.requests[0].updateSpreadsheetProperties.properties.title;
  return [200, { spreadsheetId: sheet.id, replies: [{}] }];
});

const deleteFile = handle(({ spreadsheets }, { params }) => {
  const index = spreadsheets.findIndex(({ id }) => id === params.id);
  if (index < 0) return failure(404, 'notFound');
  spreadsheets.splice(index, 1);
  return [204, undefined];
});

/** Gmail, Sheets and Drive, at the paths that Google's SDKs insist on. */
export const googleRouter = Router()
  .get('/gmail/v1/users/me/profile', getProfile)
  .get('/gmail/v1/users/me/messages', listMessages)
  .get('/gmail/v1/users/me/messages/:id', getMessage)
  .get('/gmail/v1/users/me/history', listHistory)
  .post('/v4/spreadsheets', json(), createSpreadsheet)
  .post('/v4/spreadsheets/:idAndMethod', json(), updateSpreadsheet)
  .delete('/drive/v3/files/:id', deleteFile)
  .put('/v4/spreadsheets/:id/values/:range', json({ limit: '2mb' }), updateValues);
