import { tidyText } from '../readers/text';
import type { FileField } from './fields';

export type Meaning =
  FileField | 'firstName' | 'middleName' | 'lastName' | 'person' | 'otherPhone' | 'otherEmail';

const LONGEST_HEADING = 80;

/** Words that can lead a heading without changing what it means. */
const WHOSE =
  '(?:(?:lead|customer|cust|client|contact|sender|buyer|prospect|party|person|student|candidate|visitor|enquiry|inquiry|query|user)s?|whatis|your|primary|main|ग्राहक|लीड|संपर्क|का|की)*';

const NUMBER = '(?:numbers?|num|nos?|नंबर|नम्बर|नं|संख्या)';
const MOBILE = `(?:mobile|mob|mo|cell|मोबाइल|मोबाईल|मो)(?:phone|फोन)?${NUMBER}?`;
const PHONE = `(?:(?:phone|ph|telephone|tel|फोन|दूरभाष)${NUMBER}?|(?:contact|संपर्क|सम्पर्क)${NUMBER})`;
const EMAIL = '(?:e?mail|ईमेल|मेल)(?:address|ids?|आईडी|पता)?';
const FIRST = '1?(?:value)?';
const OTHER =
  '(?:alt|alternate|alternative|secondary|other|work|home|office|business|personal|दूसरा|वैकल्पिक|[2-9](?:value)?)';
const WHEN = '(?:date|on|at|time|datetime|कीतारीख)?';

/** Each meaning's usual headings, the surest first, as `keyOf` writes them. */
const WORDINGS: Record<Meaning, string[]> = {
  name: [
    '(?:full)?names?|(?:पूरा)?नाम|naam',
    'nameof(?:the)?(?:lead|customer|client|person|party|buyer|student)|displayname|contactperson',
  ],
  firstName: ['(?:first|given|f)name|first|पहलानाम|प्रथमनाम'],
  middleName: ['(?:middle|additional)name'],
  lastName: ['(?:last|family|sur|l)name|last|उपनाम|सरनेम|अंतिमनाम'],
  person: ['lead|customer|client|contact|buyer|prospect|party|person|ग्राहक'],
  phone: [
    MOBILE + FIRST,
    PHONE + FIRST,
    `(?:whatsapp|व्हाट्सएप|व्हाट्सऐप)${NUMBER}?|${PHONE}${MOBILE}`,
  ],
  otherPhone: [
    `${OTHER}(?:${MOBILE}|${PHONE}|${NUMBER})|(?:${MOBILE}|${PHONE})${OTHER}|landline${NUMBER}?`,
  ],
  secondPhone: [`(?:second|दूसरा)(?:${MOBILE}|${PHONE})`],
  company: ['(?:company|organi[sz]ation|firm)(?:name)?|कंपनी'],
  address: ['address|पता'],
  dealName: ['dealname|डीलकानाम'],
  email: [EMAIL + FIRST],
  otherEmail: [`${OTHER}${EMAIL}|${EMAIL}${OTHER}`],
  source: ['(?:original)?source|स्रोत|सोर्स', 'platform|channel|utmsource'],
  city: [
    '(?:address1|mailing|billing|home|business|current)?city(?:name|town)?|town|शहर|नगर',
    'district|location|जिला',
  ],
  area: ['area|locality|neighbou?rhood|इलाका|क्षेत्र|मोहल्ला'],
  status: ['status|स्थिति', 'rating|temperature'],
  score: ['score|स्कोर'],
  stage: ['(?:deal|pipeline|sales)?stage|चरण', 'status|स्थिति'],
  dealValue: [
    'deal(?:value|amount|size)(?:in)?(?:rs|inr)?|डीलकीरकम',
    '(?:expected|estimated|order)?(?:budget|amount|value|premium|price)(?:in)?(?:rs|inr)?|expectedrevenue|बजट|रकम|राशि',
  ],
  expectedCloseDate: [`(?:expected|exp|estimated)?clos(?:e|ing|ure)${WHEN}|(?:डीलकी)?संभाविततारीख`],
  nextFollowUpAt: [`(?:(?:next)?followup|nextcall|(?:अगला)?फॉलोअप)${WHEN}`],
  tags: ['tags?|टैग', 'labels|groupmembership'],
  owner: [
    '(?:deal)?owner(?:name|email)?|assignedto|assignee|जिम्मेदार',
    'agent|sales(?:person|rep|executive)|एजेंट',
  ],
  createdAt: [
    `(?:created?|creation|added|connected|received)${WHEN}|date(?:created|added)|बननेकीतारीख`,
    'date|timestamp|querytime|तारीख|दिनांक',
  ],
  lastContactAt: [`lastcontact(?:ed)?${WHEN}|पिछलासंपर्क`],
  closedAt: [`won(?:orlost)?(?:date|on|at|time)|जीतनेयाखोनेकीतारीख`],
  lostReason: ['(?:closed)?(?:lost|loss)reason|खोनेकाकारण'],
  notes: [
    '(?:note|remark|comment|message|requirement)s?|description|नोट|नोट्स|टिप्पणी|विवरण|product(?:name)?',
  ],
};

const PATTERNS = new Map(
  Object.entries(WORDINGS).map(([meaning, wordings]) => [
    meaning,
    wordings.map(wording => new RegExp(`^${WHOSE}(?:${wording})$`)),
  ]),
);
const ALL_PATTERNS = [...PATTERNS.values()].flat();

/** The columns whose headings have this meaning, the surest first. */
export function columnsMeaning(meaning: Meaning, headings: readonly string[]): number[] {
  const keys = headings.map(keyOf);
  const columns = (PATTERNS.get(meaning) ?? []).flatMap(pattern =>
    keys.flatMap((key, column) => (pattern.test(key) ? [column] : [])),
  );
  return [...new Set(columns)];
}

export function isKnownHeading(text: string): boolean {
  const key = keyOf(text);
  return key !== '' && ALL_PATTERNS.some(pattern => pattern.test(key));
}

/** Whether a column that looks like phones or emails is, by its heading, not the lead's own. */
export function isNotOfTheLead(heading: string): boolean {
  return /owner|agent|assign|receiver|refer|policy|account|order|(?:by|id)$/.test(keyOf(heading));
}

/** Only the letters and digits, in lower case, without any aside in brackets or Hindi's optional dot. */
function keyOf(heading: string): string {
  if (heading.length > LONGEST_HEADING) return '';
  return tidyText(heading)
    .toLowerCase()
    .replace(/\(.*?\)|\u093c/g, '')
    .replace(/[^\u0900-\u0963a-z0-9]/g, '');
}
