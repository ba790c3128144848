import { tidyText } from '../readers/text';

const LONGEST_HEADING = 120;

/** `Contact: Mobile`, `Person - Phone` or `form.email`. An agent's or a company's would not be the lead's. */
const RECORD_PREFIX =
  /^(?:(?:opportunity|deal|lead|contact|person|customer|client|enquiry|inquiry|form|fields?|data|properties|details|q\d{1,2}|\d{1,2}) ?[:.>_)–-]+ ?)+/i;

const OPEN_QUESTION =
  /^(?:(?:in|from|on|at) )?(?:what|which|where|please|enter|tell|your|आपक[ाी]|आप किस|अपन[ाी]|कृपया)(?![a-z])/;
const ABOUT_SOMETHING_ELSE =
  /(?<!what)['’]s |father|mother|spouse|wife|husband|child|friend|refer|agent|carpet|built|plot|\bsq|interest|size|type|kind|time|role|model|brand|\bof (?!your)/;

/** What a question can ask for, and the words that show it. The first that fits wins. */
const ASKED_FOR: [string, RegExp][] = [
  ['email', /\be-?mail|ईमेल/],
  ['phone', /\b(?:phone|mobile|whatsapp|contact number)|मोबाइल|फ़ोन|फोन/],
  ['budget', /\bbudget|बजट/],
  ['city', /\b(?:city|town)\b|शहर/],
  ['area', /\b(?:area|locality|neighbou?rhood)\b|इलाक/],
  ['address', /\baddress|पता/],
  ['company', /\b(?:company|organi[sz]ation|firm)\b(?! do\W*$)|business name|कंपनी/],
  ['firstname', /\byour first name/],
  ['lastname', /\byour (?:last |sur)name/],
  ['name', /\byour (?:full |good )?name|(?:आपका|अपना) (?:पूरा |शुभ )?नाम/],
];

/** Only the letters and digits, in lower case, without any aside in brackets or Hindi's optional dot. */
export function keyOf(heading: string): string {
  if (heading.length > LONGEST_HEADING) return '';
  // "Area (sq ft)" keeps its aside, since it is no locality.
  return tidyText(heading)
    .toLowerCase()
    .replace(/\((?!(?:in )?sq).*?\)|\u093c/g, '')
    .replace(/[^\u0900-\u0963a-z0-9]/g, '');
}

/** The known key after a heading's prefix, in one half of its two languages, or in its question. Empty if none. */
export function innerKeyOf(heading: string, isKnown: (key: string) => boolean): string {
  if (heading.length > LONGEST_HEADING) return '';
  const text = tidyText(heading).replace(RECORD_PREFIX, '').replace(/_/g, ' ').toLowerCase();
  const english = text.replace(/[^ -~’]/g, '').replace(/^[^a-z]+/, '');
  const halves = english === text ? [text] : [english, text.replace(/[!-~]/g, '').trim()];
  const synonyms = text.includes('/') ? text.split('/').map(keyOf) : [];

  const keys = [
    ...halves.map(keyOf),
    ...(synonyms.every(isKnown) ? synonyms : []),
    ...halves.map(keyAskedFor),
  ];
  return keys.find(key => key !== '' && isKnown(key)) ?? '';
}

function keyAskedFor(question: string): string {
  if (!OPEN_QUESTION.test(question) || ABOUT_SOMETHING_ELSE.test(question)) return '';
  return ASKED_FOR.find(([, words]) => words.test(question))?.[0] ?? '';
}
