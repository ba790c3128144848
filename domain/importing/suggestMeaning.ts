import { LEAD_LIMITS } from '../leadFields/schema';
import type { Member } from '../model/member';
import { inOrder, type Stage } from '../model/workspace';
import { readStatus } from '../readers/standing';
import { looseKey, sameText } from '../readers/text';
import type { WordField, WordMeaning } from './choices';
import type { Destination } from './fields';

/** As `looseKey` writes them. "Closed" alone is in neither, since offices use it for both. */
const CLOSING_WORDS = {
  won: /^(?:(?:closed|deal)?won|booked|bookingdone|sold|converted|(?:deal|sale)done|purchased|(?:policy)?issued|order(?:placed|received)|जीती|बुक(?:हुआ|होगया)?|बिकगया)$/,
  lost: /^(?:(?:closed|deal)?lost(?:lead)?|not?inte?rest(?:ed)?|dead|dropped|junk(?:lead)?|cancell?ed|rejected|(?:not|un|dis)qualified|खोई|(?:रुचि|दिलचस्पी|इच्छुक)नहीं)$/,
};

const STATUS_DRESSING = /^very | (?:lead|enquiry|prospect)$/gi;
const HONORIFICS = /^(?:mr|mrs|ms|shri|sir|madam|ji|जी)$/;

/** What a Lead Ads download has in its `platform` column. */
const AD_PLATFORMS = new Map([
  ['fb', 'Facebook'],
  ['ig', 'Instagram'],
]);

/** What a sheet's word obviously means, or null if the member has to say. */
export function suggestMeaning(
  field: WordField,
  word: string,
  { workspace, stages, owners }: Destination,
): WordMeaning | null {
  const meaning = (meant: WordField, value?: string | null) =>
    value ? { field: meant, value } : null;
  if (field === 'owner') return meaning('owner', findOwner(word, owners)?.id);
  if (field === 'source') return meaning('source', findSource(word, workspace.sources));

  const status = meaning('status', readStatus(word.replace(STATUS_DRESSING, '')));
  const stage = meaning('stage', findStage(word, stages)?.id);
  return field === 'status' && status?.value !== 'lost' ? (status ?? stage) : (stage ?? status);
}

function findStage(word: string, stages: readonly Stage[]): Stage | undefined {
  const key = looseKey(word);
  return (
    stages.find(stage => sameText(stage.name, word)) ??
    stages.find(stage => looseKey(stage.name) === key) ??
    inOrder(stages).find(({ kind }) => kind !== 'open' && CLOSING_WORDS[kind].test(key))
  );
}

/** A source that the workspace has, or else the word itself as a new one. */
function findSource(word: string, sources: readonly string[]): string | null {
  const name = AD_PLATFORMS.get(looseKey(word)) ?? word;
  return (
    sources.find(source => sameText(source, word)) ??
    sources.find(source => looseKey(source) === looseKey(name)) ??
    (name.length <= LEAD_LIMITS.source ? name : null)
  );
}

/**
 * By email, by name, or as "Amit" or "Amit S". A name that fits two members finds
 * neither, so no lead goes to the wrong one.
 */
export function findOwner(text: string, owners: readonly Member[]): Member | null {
  const [first, ...rest] = wordsOfName(text);
  function fits({ displayName }: Member) {
    const [ownFirst, ...ownRest] = wordsOfName(displayName);
    return first === ownFirst && rest.every(word => ownRest.some(own => own.startsWith(word)));
  }
  const exact = owners.filter(
    ({ email, displayName }) => sameText(email, text) || sameText(displayName, text),
  );
  const [owner = null, namesake] = exact.length > 0 ? exact : owners.filter(fits);
  return namesake ? null : owner;
}

function wordsOfName(name: string): string[] {
  return name
    .toLowerCase()
    .split(/[\s.]+/)
    .filter(word => word !== '' && !HONORIFICS.test(word));
}
