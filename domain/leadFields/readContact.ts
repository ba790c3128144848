import { readEmails } from '../readers/email';
import {
  hasLostDigits,
  listedPhones,
  readCallingCode,
  readPhones,
  type Listing,
} from '../readers/phone';
import { filledContact, filledText } from '../readers/text';
import type { AddressField, Contact } from './addresses';
import type { FieldProblem, LeadTextField, LeadTexts } from './read';

const NOTHING: Listing = { values: [], isWhole: true };

/** The first two numbers and the first email that the texts list. */
export function readContact(texts: LeadTexts) {
  const country = texts.countryCode && filledContact(texts.countryCode);
  const callingCode = country ? readCallingCode(country) : undefined;
  const listings: Record<AddressField, Listing> = {
    phone: texts.phone ? readPhones(texts.phone, callingCode) : NOTHING,
    secondPhone: texts.secondPhone ? readPhones(texts.secondPhone, callingCode) : NOTHING,
    email: texts.email ? readEmails(texts.email) : NOTHING,
  };
  const phones = listings.phone.values.concat(listings.secondPhone.values);
  const contact: Contact = {
    phone: phones[0] ?? null,
    secondPhone: phones.find(phone => phone !== phones[0]) ?? null,
    email: listings.email.values[0] ?? null,
  };

  const problems: FieldProblem[] = [];
  const overfull: LeadTextField[] = [];
  const taken = [contact.phone, contact.secondPhone, contact.email];

  function report(field: AddressField) {
    const { values, isWhole } = listings[field];
    if (isWhole && values.every(value => taken.includes(value))) return;
    if (values.length > 0) overfull.push(field);
    else problems.push(unreadable(field, texts[field]));
  }
  report('phone');
  report('secondPhone');
  report('email');

  const isMissing = taken.every(value => value === null);
  if (isMissing && listings.phone.isWhole && listings.email.isWhole)
    problems.push({ field: 'phone', text: '', cause: 'noContact' });
  if (country && !phones.some(phone => phone.startsWith(`+${callingCode}`)))
    overfull.push('countryCode');
  return { contact, problems, overfull };
}

function unreadable(field: AddressField, text = ''): FieldProblem {
  const cause = listedPhones(text).some(hasLostDigits) ? 'digitsLost' : 'invalid';
  return { field, text: filledText(text), cause };
}
