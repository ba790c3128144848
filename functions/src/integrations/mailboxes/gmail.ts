import type { gmail_v1 } from '@googleapis/gmail';
import addressparser from 'nodemailer/lib/addressparser';
import pMap from 'p-map';
import { z } from 'zod';
import { SECOND } from '../../../../domain/time';
import { gmailClient, replyTo } from '../googleSdk';
import { wasAnswered } from '../ServiceFailure';
import { AUTOMATIC_HEADERS, isAutomaticMail } from './automaticMail';
import {
  MAILS_PER_PAGE,
  type Mail,
  type MailPage,
  type MailReader,
  type Place,
} from './MailReader';

type Gmail = gmail_v1.Gmail;
type Listing = Omit<MailPage, 'mails'> & { ids: string[] };

const HEADERS = ['From', 'To', 'Cc', 'Bcc', 'Subject', 'Message-ID', ...AUTOMATIC_HEADERS];
const SKIPPED_LABELS = ['DRAFT', 'SPAM'];
const START_AGAIN: Listing = { ids: [], cursor: {}, hasMore: true };

/** Gmail writes a snippet as HTML. */
const ENTITIES = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" }));

const profileSchema = z.object({ emailAddress: z.string(), historyId: z.string() });

/**
 * Its cursor has a `historyId` to follow changes from. Between two pages it also has a
 * `historyPage` or, while mail is being listed by date, a `listPage`.
 */
export const gmailReader: MailReader = {
  vendor: 'google',

  async readAddress({ outside }, accessToken) {
    return (await readProfile(gmailClient(outside, accessToken))).emailAddress;
  },

  async readPage({ outside }, accessToken, place) {
    const gmail = gmailClient(outside, accessToken);
    const { historyId, historyPage, listPage } = place.cursor;
    const listing = historyId && !listPage ? listAdded(gmail, place) : listByDate(gmail, place);
    const { ids, ...next } = await listing.catch(error => {
      const isHistoryGone = historyId && wasAnswered(error, 404);
      const isPageGone = (historyPage ?? listPage) && wasAnswered(error, 400);
      if (isHistoryGone || isPageGone) return START_AGAIN;
      throw error;
    });
    const mails = await pMap(new Set(ids), id => readMail(gmail, id), { concurrency: 4 });
    return { ...next, mails: mails.filter(mail => mail !== undefined) };
  },
};

async function readProfile(gmail: Gmail) {
  return profileSchema.parse(await replyTo(gmail.users.getProfile({ userId: 'me' })));
}

async function listAdded(gmail: Gmail, { cursor }: Place): Promise<Listing> {
  const {
    history = [],
    historyId,
    nextPageToken,
  } = await replyTo(
    gmail.users.history.list({
      userId: 'me',
      startHistoryId: cursor.historyId,
      pageToken: cursor.historyPage,
      historyTypes: ['messageAdded'],
      maxResults: MAILS_PER_PAGE,
    }),
  );
  const ids = history
    .flatMap(each => each.messagesAdded ?? [])
    .flatMap(each => each.message?.id ?? []);
  if (nextPageToken)
    return { ids, cursor: { ...cursor, historyPage: nextPageToken }, hasMore: true };
  return { ids, cursor: { historyId: z.string().parse(historyId) }, hasMore: false };
}

async function listByDate(gmail: Gmail, { cursor, since }: Place): Promise<Listing> {
  // Taken before the listing, so that mail which comes meanwhile is in the history.
  const historyId = cursor.historyId ?? (await readProfile(gmail)).historyId;
  const { messages = [], nextPageToken } = await replyTo(
    gmail.users.messages.list({
      userId: 'me',
      q: `after:${Math.floor(since / SECOND)}`,
      pageToken: cursor.listPage,
      maxResults: MAILS_PER_PAGE,
    }),
  );
  return {
    ids: messages.flatMap(message => message.id ?? []),
    cursor: { historyId, ...(nextPageToken && { listPage: nextPageToken }) },
    hasMore: Boolean(nextPageToken),
  };
}

/** Undefined for a draft, for spam, and for mail that was deleted since it was listed. */
async function readMail(gmail: Gmail, id: string): Promise<Mail | undefined> {
  const message = await replyTo(
    gmail.users.messages.get({ userId: 'me', id, format: 'metadata', metadataHeaders: HEADERS }),
  ).catch(error => {
    if (wasAnswered(error, 404)) return undefined;
    throw error;
  });
  const labels = message?.labelIds ?? [];
  if (!message || labels.some(label => SKIPPED_LABELS.includes(label))) return undefined;

  const headers = message.payload?.headers ?? [];
  const header = (name: string) =>
    headers.find(each => each.name?.toLowerCase() === name.toLowerCase())?.value ?? '';
  const isSent = labels.includes('SENT');
  return {
    id: header('Message-ID') || id,
    isSent,
    isAutomatic: isAutomaticMail(header('Subject'), headers),
    correspondents: (isSent ? ['To', 'Cc', 'Bcc'] : ['From'])
      .flatMap(name => addressparser(header(name), { flatten: true }))
      .flatMap(({ address }) => address ?? []),
    subject: header('Subject'),
    preview: (message.snippet ?? '').replace(
      /&(#?\w+);/g,
      (all, name) => ENTITIES.get(name) ?? all,
    ),
    at: Number(message.internalDate),
  };
}
