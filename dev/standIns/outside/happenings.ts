import { z } from 'zod';
import { urls } from '../../ports';
import { stamp, type Account } from './accounts';
import { checkWhatsAppHook, sendLastDelivery, tellOfAdLeads, tellOfWhatsApp } from './metaWebhooks';

/** Something that happens at a service. Each is a form on the by-hand page, and tests post the same. */
export interface Happening {
  title: string;
  fields: Record<string, z.ZodDefault>;
  /** Gives the status that DealDori answered with, if it was told. */
  run(account: Account, input: unknown): Promise<number> | void;
}

function happening<Fields extends Happening['fields']>(
  title: string,
  fields: Fields,
  run: (account: Account, input: z.output<z.ZodObject<Fields>>) => Promise<number> | void,
): Happening {
  return { title, fields, run: (account, input) => run(account, z.object(fields).parse(input)) };
}

const text = (example: string) => z.string().trim().default(example);
const number = (example: number) => z.coerce.number().default(example);
const times = (count: number) => Array.from({ length: count }, (_, index) => index);
const secondsNow = () => String(Math.floor(Date.now() / 1000));

export const HAPPENINGS: Record<string, Happening> = {
  whatsAppHook: happening(
    'Set the WhatsApp webhook',
    { url: text(''), verifyToken: text('') },
    (account, { url, verifyToken }) => checkWhatsAppHook(account, url, verifyToken),
  ),

  whatsAppMessage: happening(
    'Write to the business on WhatsApp',
    {
      name: text('Ira Gokhale'),
      waId: text('917012345678'),
      userId: text(''),
      body: text('Hello'),
    },
    (account, { name, waId, userId, body }) => {
      const from = waId || undefined;
      const id = userId || `IN.${waId}`;
      return tellOfWhatsApp(account, {
        contacts: [{ profile: { name }, wa_id: from, user_id: id }],
        messages: [
          {
            id: `wamid.${stamp()}`,
            from,
            from_user_id: id,
            timestamp: secondsNow(),
            type: 'text',
            text: { body },
          },
        ],
      });
    },
  ),

  whatsAppFailure: happening(
    'Fail the last WhatsApp template',
    { code: number(131026) },
    (account, { code }) => {
      const sent = account.whatsAppSent.at(-1);
      if (!sent) throw new Error('No template has been sent yet.');
      const { id, to, recipient, biz_opaque_callback_data } = sent;
      const whom = { recipient_id: to?.replace('+', ''), recipient_user_id: recipient };
      const failure = { status: 'failed', timestamp: secondsNow(), errors: [{ code }] };
      return tellOfWhatsApp(account, {
        statuses: [{ ...whom, ...failure, id, biz_opaque_callback_data }],
      });
    },
  ),

  adLead: happening(
    'Fill in a lead ad of Sahyadri Homes',
    {
      name: text('Dev Malhotra'),
      phone: number(7023456789),
      platform: z.enum(['fb', 'ig']).default('fb'),
      webhook: z.enum(['sent', 'lost']).default('sent'),
      copies: number(1),
    },
    (account, { name, phone, platform, webhook, copies }) => {
      const leads = times(copies).map(index => {
        const answers = {
          full_name: name,
          phone_number: `+91${phone + index}`,
          शहर: 'Pune',
          'which_home?': '2_bhk',
        };
        return {
          id: String(stamp()),
          form_id: account.meta.formId,
          created_time: new Date().toISOString().replace(/\.\d+Z/, '+0000'),
          platform,
          field_data: Object.entries(answers).map(([key, value]) => ({
            name: key,
            values: [value],
          })),
        };
      });
      account.adLeads.push(...leads);
      const ids = leads.map(lead => lead.id);
      return webhook === 'sent' ? tellOfAdLeads(account, ids) : undefined;
    },
  ),

  mail: happening(
    'Put a mail in Gmail and Outlook',
    {
      folder: z.enum(['inbox', 'sentitems', 'drafts']).default('inbox'),
      correspondent: text('lead@example.com'),
      subject: text('Site visit'),
      text: text('Saturday suits me.'),
      writer: z.enum(['person', 'responder']).default('person'),
      copies: number(1),
    },
    (account, { copies, ...mail }) => {
      account.mails.push(...times(copies).map(() => ({ ...mail, stamp: stamp(), at: Date.now() })));
    },
  ),

  zap: happening(
    'Post a lead as Zapier would',
    { key: text(''), name: text('Zoya Khan'), phone: text('7034567890'), idempotencyKey: text('') },
    async (_, { key, ...lead }) => {
      const request = {
        method: 'POST',
        headers: { authorization: `Bearer ${key}` },
        body: new URLSearchParams(lead),
      };
      return (await fetch(`${urls.functions}/inbound`, request)).status;
    },
  ),

  unregister: happening(
    'Leave the WhatsApp number unregistered',
    { pin: text('123456') },
    (account, { pin }) => {
      account.awaitedPin = pin;
    },
  ),

  metaError: happening(
    'Have Meta refuse sends and ad leads with a code, or 0 to relent',
    { code: number(131037) },
    (account, { code }) => {
      account.metaErrorCode = code;
    },
  ),

  repeat: happening('Repeat Meta’s last webhook', {}, sendLastDelivery),

  revoke: happening('Revoke every token', {}, account => {
    account.tokensFrom = stamp();
  }),

  expireCursors: happening('Expire the mail cursors', {}, account => {
    account.cursorsFrom = stamp();
  }),

  trouble: happening(
    'Start or end trouble',
    { fault: z.enum(['rateLimited', 'down', 'none']).default('rateLimited'), after: number(0) },
    (account, { fault, after }) => {
      account.trouble = fault === 'none' ? undefined : { fault, after };
    },
  ),
};
