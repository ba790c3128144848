import { oversees } from '../access';
import type { Lead } from '../model/lead';
import type { Member } from '../model/member';

/** As many as one note can alert. */
const MOST_MENTIONS = 20;

/** An @ that starts a word, so not that of an email address, and what follows it on its line. */
const OPEN_MENTION = /(?:^|\s)@([^@\n]*)$/;
const CONTINUES_A_WORD = /^[\w\u0900-\u0963]/;

/** The colleagues who may see the lead. */
export function mentionableOn(lead: Lead, me: Member, members: readonly Member[]): Member[] {
  return members.filter(each => each.active && each.id !== me.id && oversees(each, lead.ownerId));
}

/** Those whose name, or a word of it, starts with what is being typed after an @. */
export function suggestedMentions(beforeCursor: string, members: readonly Member[]): Member[] {
  const typed = OPEN_MENTION.exec(beforeCursor)?.[1]?.toLowerCase();
  if (typed === undefined) return [];
  return members.filter(({ displayName }) => ` ${displayName.toLowerCase()}`.includes(` ${typed}`));
}

/** The text with its last, half-typed mention completed. */
export function withMention(beforeCursor: string, { displayName }: Member): string {
  return `${beforeCursor.slice(0, beforeCursor.lastIndexOf('@'))}@${displayName} `;
}

/** The ids of those whom a text names in full. "@Priya Nair" does not also name a Priya. */
export function mentionedIn(text: string, members: readonly Member[]): string[] {
  const ids = text
    .split(/(?:^|\s)@/)
    .slice(1)
    .flatMap(rest => {
      const named = members.filter(({ displayName }) => startsWithName(rest, displayName));
      const longest = Math.max(...named.map(each => each.displayName.length));
      return named.filter(each => each.displayName.length === longest).map(each => each.id);
    });
  return [...new Set(ids)].slice(0, MOST_MENTIONS);
}

function startsWithName(text: string, name: string): boolean {
  return (
    text.toLowerCase().startsWith(name.toLowerCase()) &&
    !CONTINUES_A_WORD.test(text.slice(name.length))
  );
}
