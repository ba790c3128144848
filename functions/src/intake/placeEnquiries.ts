import { contactOf, sharesAddressWith, type Contact } from '../../../domain/leadFields/addresses';
import { isClosed } from '../../../domain/leads/standing';
import type { Lead } from '../../../domain/model/lead';
import { sameText } from '../../../domain/readers/text';
import type { Enquiry } from './enquiry';

export interface Placement {
  enquiry: Enquiry;
  /** The deal that it joins, which an earlier one of these enquiries may have opened. */
  joinsId?: string;
  /** If it opens a deal for a known person, the closed one that came before. */
  previous?: Lead;
}

/** Decides, in order, whether each enquiry joins a deal or opens one. */
export function placeEnquiries(enquiries: readonly Enquiry[], matches: readonly Lead[]) {
  const opened: (Contact & { id: string })[] = [];

  return enquiries.map((enquiry): Placement => {
    const isTheirs = sharesAddressWith(enquiry.fields);
    const [known] = matches.filter(isTheirs).sort(likeliestFor(enquiry));
    // A chat message is conversation, not new business.
    if (known && (!isClosed(known) || enquiry.origin === 'whatsapp'))
      return { enquiry, joinsId: known.id };

    const justOpened = opened.find(isTheirs);
    if (justOpened) return { enquiry, joinsId: justOpened.id };
    opened.push({ id: enquiry.id, ...contactOf(known ?? enquiry.fields) });
    return { enquiry, previous: known };
  });
}

/** An open deal, then one in the same name, since a family may share a phone, then the same phone, then the newest. */
function likeliestFor({ fields }: Enquiry): (a: Lead, b: Lead) => number {
  const hasSamePhone = sharesAddressWith({ ...fields, email: null });
  const signs = [
    (lead: Lead) => !isClosed(lead),
    (lead: Lead) => sameText(lead.name, fields.name),
    hasSamePhone,
  ];
  return (a, b) => {
    const telling = signs.find(sign => sign(a) !== sign(b));
    return telling ? Number(telling(b)) - Number(telling(a)) : b.createdAt - a.createdAt;
  };
}
