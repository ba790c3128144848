import type { Contact } from '../leadFields/addresses';
import type { LeadFields } from '../leadFields/schema';

export const CHANNELS = ['call', 'whatsapp', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export interface Draft {
  subject: string | null;
  body: string;
}

/** Where a lead can be reached on a channel, the main address first. */
export function addressesOn(channel: Channel, { phone, secondPhone, email }: Contact): string[] {
  const addresses = channel === 'email' ? [email] : [phone, secondPhone];
  return [...new Set(addresses)].filter(address => address !== null);
}

export function addressOn(channel: Channel, contact: Contact): string | null {
  return addressesOn(channel, contact)[0] ?? null;
}

/** A lead's address for a map, with the area and city that it leaves out. */
export function placeOf({ address, area, city }: LeadFields): string {
  const isMissing = (part: string | null) =>
    part !== null && !address?.toLowerCase().includes(part.toLowerCase());
  return [address, ...[area, city].filter(isMissing)].filter(Boolean).join(', ');
}

/** Opens the Google Maps app where the phone has it, and otherwise the browser. */
export function mapLink(place: string): string {
  return `https://www.google.com/maps/search/${queryOf({ api: '1', query: place })}`;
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
