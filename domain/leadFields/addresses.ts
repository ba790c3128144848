import type { LeadFields } from './schema';

/** The fields by which a person is reached and recognised, the surest first. */
export const ADDRESS_FIELDS = ['phone', 'secondPhone', 'email'] as const;
export type AddressField = (typeof ADDRESS_FIELDS)[number];

export type Contact = Pick<LeadFields, AddressField>;

export const NO_CONTACT: Contact = { phone: null, secondPhone: null, email: null };

export function isAddressField(field: string): field is AddressField {
  return ADDRESS_FIELDS.some(each => each === field);
}

export function contactOf({ phone, secondPhone, email }: Contact): Contact {
  return { phone, secondPhone, email };
}

/** Each address once. */
export function addressesOf(contact: Contact): string[] {
  const addresses: string[] = [];
  for (const field of ADDRESS_FIELDS) {
    const address = contact[field];
    if (address && !addresses.includes(address)) addresses.push(address);
  }
  return addresses;
}

/** A test for whether someone shares a phone or an email with `contact`. */
export function sharesAddressWith(contact: Contact): (other: Contact) => boolean {
  const addresses = new Set<string | null>(addressesOf(contact));
  return ({ phone, secondPhone, email }) =>
    addresses.has(phone) || addresses.has(secondPhone) || addresses.has(email);
}

/** Finds a contact by a phone or, failing that, its email. The first one added wins. */
export class ContactIndex<T extends Contact> {
  private readonly byAddress = new Map<string, T>();

  constructor(contacts: readonly T[] = []) {
    contacts.forEach(contact => this.add(contact));
  }

  add(contact: T): void {
    for (const address of addressesOf(contact)) {
      if (!this.byAddress.has(address)) this.byAddress.set(address, contact);
    }
  }

  find(contact: Contact): T | undefined {
    return addressesOf(contact)
      .map(address => this.byAddress.get(address))
      .find(found => found !== undefined);
  }
}
