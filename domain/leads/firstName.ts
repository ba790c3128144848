const wordsIn = (list: string) => new Set(list.normalize('NFC').split(' '));

const TITLES = wordsIn(
  'mr mrs ms miss dr prof adv er ca capt col maj lt shri sh smt shrimati sushri pt pandit sardar ' +
    'sri shree sau km advocate doctor ' +
    'श्री श्रीमती श्रीमान सुश्री सौ कु डॉ डा डॉक्टर प्रो एड एडवोकेट इंजी पं पंडित सरदार',
);

/** Latin initials as Hindi spells them. */
const HINDI_INITIALS = wordsIn(
  'ए बी सी डी ई एफ एफ़ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी व्ही डब्ल्यू एक्स वाई ज़ेड जेड',
);

/** Short forms that stand before a name, and by which nobody is called. */
const PREFIXES = wordsIn('md mohd मो');

const LATIN_INITIALS = /^(?:[A-Za-z]|[B-DF-HJ-NP-TV-XZ]{2,3})$/;
const TWO_CAPITALS = /^[A-Z]{2}$/;
const HAS_LETTERS = /[A-Za-z\u00c0-\u1fff\u3040-\ud7af]/;
const FIRM = /^(?:m\/s\.?|messrs\.?|मेसर्स)\s*/i;

/**
 * What to call someone in a greeting: "Anjali" for Dr. Anjali Mehta, "Ramesh" for K. Ramesh.
 * A lone name keeps its title, as it may be a surname. Null for a number or an email alone.
 */
export function firstNameOf(fullName: string): string | null {
  if (FIRM.test(fullName)) return fullName.replace(FIRM, '') || null;

  const withoutEmail = fullName.replace(/\S+@\S+\.\S+/g, '');
  const words = (withoutEmail.match(/[^\s.,()॰०]+[.॰०]?/g) ?? []).filter(word =>
    HAS_LETTERS.test(bare(word)),
  );
  const isShouted = fullName === fullName.toUpperCase();
  const [first, second] = words.filter(word => !isTitle(word) && !isInitial(word, isShouted));
  if (!first) return words.length > 0 ? fullName : null;

  const name = capitalised(bare(first));
  // After the name, Pandit is a surname. MS, with no full stop, is a pair of initials.
  const title = words
    .slice(0, words.indexOf(first))
    .find(word => isTitle(word) && (isShouted || !TWO_CAPITALS.test(word)));
  return title && !second ? `${capitalised(title)} ${name}` : name;
}

function bare(word: string): string {
  return word.replace(/[.॰०]$/, '');
}

function isTitle(word: string): boolean {
  return TITLES.has(bare(word).toLowerCase());
}

/** Two capitals are initials in "AK Sharma", but a name in "OM PRAKASH". */
function isInitial(word: string, isShouted: boolean): boolean {
  const letters = bare(word);
  if (HINDI_INITIALS.has(letters) || PREFIXES.has(letters.toLowerCase())) return true;
  return LATIN_INITIALS.test(letters) || (!isShouted && TWO_CAPITALS.test(letters));
}

/** A name that has both cases, such as McKenzie, stays as it was typed. */
function capitalised(word: string): string {
  if (word !== word.toUpperCase() && word !== word.toLowerCase()) return word;
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}
