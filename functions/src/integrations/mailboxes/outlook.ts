import type { Message } from '@microsoft/microsoft-graph-types';
import { z } from 'zod';
import { SECOND } from '../../../../domain/time';
import { requestJson } from '../requestJson';
import { problemOfStatus, ServiceFailure } from '../ServiceFailure';
import { isAutomaticMail } from './automaticMail';
import { MAILS_PER_PAGE, type Mail, type MailPage, type MailReader } from './MailReader';

const FOLDERS = ['inbox', 'sentitems'] as const;
type Folder = (typeof FOLDERS)[number];

const SELECTED =
  'subject,from,toRecipients,ccRecipients,bccRecipients,bodyPreview,receivedDateTime,internetMessageId,internetMessageHeaders,isDraft';

interface Access {
  accessToken: string;
  timeout: number;
}

const userSchema = z.object({ mail: z.string().nullish(), userPrincipalName: z.string() });
const deltaSchema = z.object({
  value: z.array(z.custom<Message & { id: string }>()),
  '@odata.nextLink': z.string().optional(),
  '@odata.deltaLink': z.string().optional(),
});
const errorSchema = z.object({ error: z.object({ code: z.string() }) });

/** Its cursor has the next link to follow for each folder. */
export const outlookReader: MailReader = {
  vendor: 'microsoft',

  async readAddress({ outside }, accessToken) {
    const access = { accessToken, timeout: outside.timeout };
    const user = await get(`${outside.urls.microsoftGraph}/me`, access, userSchema);
    return user.mail ?? user.userPrincipalName;
  },

  async readPage({ outside }, accessToken, { cursor, since }) {
    const page: MailPage = { mails: [], cursor: {}, hasMore: false };
    for (const folder of FOLDERS) {
      const link = cursor[folder] ?? firstLink(outside.urls.microsoftGraph, folder, since);
      const delta = await readDelta(link, { accessToken, timeout: outside.timeout });
      const nextLink = delta?.['@odata.nextLink'] ?? delta?.['@odata.deltaLink'];
      if (nextLink) page.cursor[folder] = nextLink;
      page.hasMore ||= !delta?.['@odata.deltaLink'];
      page.mails.push(...(delta?.value ?? []).flatMap(message => asMail(message, folder) ?? []));
    }
    return page;
  },
};

function firstLink(graphUrl: string, folder: Folder, since: number): string {
  const filter = encodeURIComponent(`receivedDateTime ge ${new Date(since).toISOString()}`);
  return `${graphUrl}/me/mailFolders/${folder}/messages/delta?$select=${SELECTED}&$filter=${filter}`;
}

/** Undefined if the link has expired. */
async function readDelta(link: string, access: Access) {
  try {
    return await get(link, access, deltaSchema);
  } catch (error) {
    const hasExpired =
      error instanceof ServiceFailure &&
      (error.status === 410 || /^syncStateNotFound$/i.test(String(error.code)));
    if (hasExpired) return undefined;
    throw error;
  }
}

/** Undefined for a draft, and for news of a removal or a read flag, which has no time. */
function asMail(message: Message & { id: string }, folder: Folder): Mail | undefined {
  if (message.isDraft || !message.receivedDateTime) return undefined;
  const isSent = folder === 'sentitems';
  const { from, toRecipients, ccRecipients, bccRecipients } = message;
  const people = isSent ? [toRecipients, ccRecipients, bccRecipients].flat() : [from];
  return {
    id: message.internetMessageId ?? message.id,
    isSent,
    isAutomatic: isAutomaticMail(message.subject ?? '', message.internetMessageHeaders ?? []),
    correspondents: people.flatMap(person => person?.emailAddress?.address ?? []),
    subject: message.subject ?? '',
    preview: message.bodyPreview ?? '',
    at: Date.parse(message.receivedDateTime),
  };
}

function get<T>(url: string, { accessToken, timeout }: Access, schema: z.ZodType<T>): Promise<T> {
  const headers = {
    authorization: `Bearer ${accessToken}`,
    prefer: `IdType="ImmutableId", odata.maxpagesize=${MAILS_PER_PAGE}`,
  };
  return requestJson(url, { headers, timeout }, schema, (status, body, replyHeaders) => {
    const code = errorSchema.safeParse(body).data?.error.code;
    const wait = Number(replyHeaders.get('retry-after')) * SECOND;
    return new ServiceFailure(problemOfStatus(status), { status, code, wait });
  });
}
