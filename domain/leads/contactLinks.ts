import type { Contact } from '../leadFields/addresses';

export const CHANNELS = ['call', 'whatsapp', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export interface Draft {
  subject: string | null;
  body: string;
}

export function addressOn(channel: Channel, { phone, email }: Contact): string | null {
  return channel === 'email' ? email : phone;
}

/** The link that opens the phone's dialer, WhatsApp or mail app, with the draft filled in. */
export function contactLink(channel: Channel, address: string, draft?: Draft): string {
  switch (channel) {
    case 'call':
      return `tel:${address}`;
    case 'whatsapp':
      return `https://wa.me/${address.replace('+', '')}${queryOf({ text: draft?.body })}`;
    case 'email': {
      const mailbox = address.split('@').map(encodeURIComponent).join('@');
      // RFC 6068 wants each line to end in CRLF.
      const body = draft?.body.replace(/\r?\n/g, '\r\n');
      return `mailto:${mailbox}${queryOf({ subject: draft?.subject, body })}`;
    }
  }
}

/** URLSearchParams would write a space as `+`, which mail apps show as it is. */
function queryOf(params: Record<string, string | null | undefined>): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}
