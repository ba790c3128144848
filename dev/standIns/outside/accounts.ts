import type { Request, RequestHandler, Response } from 'express';
import { metaAssetsOf } from './settings';

export interface StoredMail {
  stamp: number;
  folder: 'inbox' | 'sentitems' | 'drafts';
  correspondent: string;
  subject: string;
  text: string;
  writer: 'person' | 'responder';
  at: number;
}

export interface AdLead {
  id: string;
  form_id: string;
  created_time: string;
  platform: string;
  field_data: { name: string; values: string[] }[];
}

export interface SentWhatsApp {
  id: string;
  to?: string;
  recipient?: string;
  biz_opaque_callback_data?: string;
}

export interface Spreadsheet {
  id: string;
  title: string;
  rowCount: number;
  rows: unknown[][];
}

/** What Exchange's and Gmail's out-of-office replies carry. */
export function responderHeadersOf({ writer }: StoredMail) {
  return writer === 'responder' ? [{ name: 'Auto-Submitted', value: 'auto-replied' }] : [];
}

type Fault = 'revoked' | 'rateLimited' | 'down';

let lastStamp = 0;

/** A number that is higher each time, even after a restart. Tokens, ids and cursors are made of it. */
export function stamp(): number {
  lastStamp = Math.max(lastStamp + 1, Date.now());
  return lastStamp;
}

/** All that one person has at Google, Microsoft and Meta. Each test has its own. */
export class Account {
  readonly name: string;
  readonly meta: ReturnType<typeof metaAssetsOf>;
  readonly mails: StoredMail[] = [];
  readonly adLeads: AdLead[] = [];
  readonly whatsAppSent: SentWhatsApp[] = [];
  readonly spreadsheets: Spreadsheet[] = [];
  whatsAppHook?: string;
  /** The number's two-step PIN, while it waits to be registered. */
  awaitedPin?: string;
  /** What Meta answers to each WhatsApp send and each read of ad leads. */
  metaErrorCode = 0;
  /** Of the last consent. */
  scope = '';
  lastDelivery?: { url: string; headers: Record<string, string>; body: string };
  /** Tokens, and cursors, with a lower stamp no longer work. */
  tokensFrom = 0;
  cursorsFrom = 0;
  /** Begins once `after` more requests have been answered. */
  trouble?: { fault: Fault; after: number };

  constructor(name: string) {
    this.name = name;
    this.meta = metaAssetsOf(name);
  }

  newToken(): string {
    return `${stamp()}.${Buffer.from(this.name).toString('base64url')}`;
  }
}

const accounts = new Map<string, Account>();

export function accountNamed(name: string): Account {
  const account = accounts.get(name) ?? new Account(name);
  accounts.set(name, account);
  return account;
}

/** Undefined for a token that is made up or revoked. */
export function holderOf(token: unknown): Account | undefined {
  const [issued, name] = String(token).split('.');
  const account = name ? accountNamed(Buffer.from(name, 'base64url').toString()) : undefined;
  return account && Number(issued) >= account.tokensFrom ? account : undefined;
}

export type Reply = [status: number, body: unknown];

/** Makes a service's handlers. Each gets the token's holder, unless one of the service's `faults` is due. */
export function handlersFailingWith(faults: Record<Fault, Reply>) {
  function send(response: Response, [status, body]: Reply) {
    if (status === 429) response.set('Retry-After', '10');
    response.status(status).json(body);
  }

  return (answer: (account: Account, request: Request) => Reply): RequestHandler =>
    (request, response) => {
      const account = holderOf(request.get('authorization')?.replace('Bearer ', ''));
      if (!account) return send(response, faults.revoked);
      const { trouble } = account;
      if (trouble && trouble.after-- <= 0) return send(response, faults[trouble.fault]);
      return send(response, answer(account, request));
    };
}

/** A page of items, and the offset of the next if there is one. */
export function pageOf<T>(items: T[], offset: unknown, size: number) {
  const start = Number(offset ?? 0);
  const end = start + size;
  return { items: items.slice(start, end), next: end < items.length ? String(end) : undefined };
}
