import type { TextCondition } from '../model/workspace';
import { tidyText, withLatinDigits } from '../readers/text';
import { CITIES, STATES } from './places';

/** A value without what people write differently. */
export interface Spelling {
  name: string;
  /** The state that followed a place, if any. */
  state: string | null;
}

/** Punctuation between two digits counts, so that "2.5 BHK" is not "25 BHK". */
const PUNCTUATION = /(\d)[.\s/-]+(?=\d)|[\s.,;:!?'"‘’“”()[\]/_–—।-]/g;
const NUKTA = /\u093c/g;
const PIN_OR_COUNTRY = /(?:[\s,(-]+(?:\d{3} ?\d{3}|india|भारत)\)?){1,2}$/;

const plain = (text: string) => withLatinDigits(tidyText(text)).toLowerCase().replace(NUKTA, '');
const bare = (text: string) => text.replace(PUNCTUATION, (_, digit) => (digit ? `${digit}.` : ''));

function firstNames(places: string[][], keyOf: (name: string) => string) {
  return new Map(
    places.flatMap(names => names.map(name => [keyOf(plain(name)), keyOf(names[0] ?? name)])),
  );
}

const STATE_NAMES = firstNames(STATES, name => name);
const CITY_NAMES = firstNames(CITIES, bare);
const PLACE_AND_STATE = new RegExp(`^(.+?)[\\s,(/-]+(${[...STATE_NAMES.keys()].join('|')})[),]?$`);

/** "New Delhi" and "North Goa" are places of their own. */
const PART_OF_A_STATE = /^(?:new|old|north|south|east|west|central|नई)$/;

export function spellingOf(field: TextCondition['field'], text: string): Spelling {
  if (field !== 'city' && field !== 'area') return { name: bare(plain(text)), state: null };

  const address = plain(text)
    .replace(/\.(?!\d)|।/g, '')
    .replace(PIN_OR_COUNTRY, '');
  const [, place = '', ending = ''] = PLACE_AND_STATE.exec(address) ?? [];
  const state = PART_OF_A_STATE.test(place) ? null : (STATE_NAMES.get(ending) ?? null);
  const name = bare(state ? place.replace(PIN_OR_COUNTRY, '') : address);
  return { name: CITY_NAMES.get(name) ?? name, state };
}

/** A state tells two places apart only if both name one, as with the two Aurangabads. */
export function isSameSpelling(a: Spelling, b: Spelling): boolean {
  return a.name === b.name && (a.state === null || b.state === null || a.state === b.state);
}
