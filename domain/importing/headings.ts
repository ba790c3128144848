import type { Language } from '../model/member';
import type { FileField } from './fields';
import { innerKeyOf, keyOf } from './headingKeys';

export type Meaning = FileField | 'firstName' | 'middleName' | 'lastName' | 'person' | 'otherEmail';

/** The first two headings of a file of rejected rows. */
export const REJECTION_HEADINGS: Record<Language, [string, string]> = {
  en: ['Row', 'Problem'],
  hi: ['पंक्ति', 'दिक्कत'],
};

/** Words that can lead a heading without changing what it means. */
const WHOSE =
  '(?:(?:lead|customer|cust|client|contact|sender|buyer|prospect|party|person|student|candidate|visitor|enquiry|inquiry|query|user)s?|whatis|your|primary|main|ग्राहक|लीड|संपर्क|का|की)*';

const NUMBER = '(?:numbers?|num|nos?|नंबर|नम्बर|नं|संख्या)';
const MOBILE = `(?:mobile|mob|mo|cell|मोबाइल|मोबाईल|मो)(?:phone|फोन)?${NUMBER}?`;
const PHONE = `(?:(?:phone|ph|telephone|tel|फोन|दूरभाष)${NUMBER}?|(?:contact|संपर्क|सम्पर्क)${NUMBER})`;
const EMAIL = '(?:e?mail|ईमेल|मेल)(?:address|ids?|आईडी|पता)?';
const POLICY_HOLDER = '(?:policyholder|proposer|lifeassured|बीमाधारक|पॉलिसीधारक)';
const FIRST = '1?(?:value)?';
const OTHER =
  '(?:alt|alternate|alternative|secondary|other|work|home|office|business|personal|दूसरा|वैकल्पिक|[2-9](?:value)?)';
const IN_UNITS = '(?:in|rs|inr|lakhs?|lacs?|crores?|cr|thousands?|लाख|करोड|हजार|में){0,3}';
const WHEN = '(?:date|on|at|time|datetime|कीतारीख)?';

/** Each meaning's usual headings, the surest first, as `keyOf` writes them. */
const WORDINGS: Record<Meaning, string[]> = {
  name: [
    '(?:full)?names?|(?:पूरा)?नाम|naam',
    'nameof(?:the)?(?:lead|customer|client|person|party|buyer|student)|displayname|contactperson',
    `(?:nameof(?:the)?)?${POLICY_HOLDER}(?:s?name|कानाम)?|insureds?name|nameof(?:the)?insured`,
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
  secondPhone: [
    `(?:second|2nd|दूसरा)(?:${MOBILE}|${PHONE}|${NUMBER})`,
    `${OTHER}(?:${MOBILE}|${PHONE}|${NUMBER})|(?:${MOBILE}|${PHONE})${OTHER}|landline${NUMBER}?`,
  ],
  countryCode: [
    '(?:phone|mobile)?(?:country(?:calling|dial)?|dial(?:l?ing)?|calling|isd)code|isd|देश(?:का)?कोड',
    '(?:country)?phonecode',
  ],
  company: [
    '(?:company|organi[sz]ation1?|firm)(?:name)?|(?:कंपनी|कम्पनी|फर्म)(?:कानाम)?',
    '(?:business|shop|account)name|nameof(?:the)?(?:company|firm|business)',
  ],
  address: [
    '(?:full|postal|mailing|street|home|residential)?address(?:1formatted|line1|1)?|(?:पूरा)?पता',
    '(?:address1|mailing)?street',
  ],
  dealName: ['(?:deal|opportunity|potential)(?:name|title)|डीलकानाम'],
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
    `(?:deal(?:value|amount|size)|डीलकीरकम)${IN_UNITS}`,
    `(?:(?:expected|estimated|order|annual)?(?:budget|amount|value|premium|price)(?:amount)?|expectedrevenue|बजट|रकम|राशि|प्रीमियम)${IN_UNITS}`,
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
  closedAt: [`(?:won(?:orlost)?|booked|booking|sold|sale)(?:date|on|at|time)|जीतनेयाखोनेकीतारीख`],
  lostReason: ['(?:closed)?(?:lost|loss)reason|खोनेकाकारण'],
  notes: [
    '(?:(?:note|remark|comment|message|requirement)s?|description|feedback|नोट|नोट्स|टिप्पणी|विवरण|संदेश)\\d{0,2}',
    'product(?:name)?',
  ],
};

const PATTERNS = new Map(
  Object.entries(WORDINGS).map(([meaning, wordings]) => [
    meaning,
    wordings.map(wording => new RegExp(`^${WHOSE}(?:${wording})$`)),
  ]),
);
const ANY_PATTERN = new RegExp(`^${WHOSE}(?:${Object.values(WORDINGS).flat().join('|')})$`);

const isKnownKey = (key: string) => ANY_PATTERN.test(key);

/** Gives the columns whose headings have a meaning, the surest first. */
export function meaningsOf(headings: readonly string[]): (meaning: Meaning) => number[] {
  const plain = headings.map(keyOf);
  const dressed = headings.map((heading, column) =>
    isKnownKey(plain[column] ?? '') ? '' : innerKeyOf(heading, isKnownKey),
  );
  return meaning => {
    const columns = [plain, dressed].flatMap(keys =>
      (PATTERNS.get(meaning) ?? []).flatMap(pattern =>
        keys.flatMap((key, column) => (pattern.test(key) ? [column] : [])),
      ),
    );
    return [...new Set(columns)];
  };
}

export function isKnownHeading(text: string): boolean {
  return isKnownKey(keyOf(text)) || innerKeyOf(text, isKnownKey) !== '';
}

/** Whether a column that looks like phones or emails is, by its heading, not the lead's own. */
export function isNotOfTheLead(heading: string): boolean {
  return /owner|agent|assign|receiver|refer|policy|account|order|(?:by|id)$/.test(keyOf(heading));
}

export function isOurRejectedRows([first, second]: readonly string[]): boolean {
  return Object.values(REJECTION_HEADINGS).some(
    ([row, problem]) => first === row && second === problem,
  );
}
