import { readEmail } from '../readers/email';
import { readPhone } from '../readers/phone';
import { tidyText, withLatinDigits } from '../readers/text';

/** WhatsApp starts each of several copied messages with `[08/01/27, 10:15 am] Sender: `. */
const CHAT_HEADING = /^\[[^\]]{4,40}\] ([^:]{1,60}): /;
const NAME_LINE = /^\*?(?:(?:client|customer|full) )?(?:name|नाम)\*? ?[:–-]\*? ?([^,\d]{2,60})/i;
/** What leads on to a phone or an email on the name's own line. */
const AFTER_NAME = / (?:(?:mob|mobile|ph|phone|contact|email)\b|मोबाइल).*|[ (+:|/–-]+$/i;
/** As in "rent 60000-70000", which has the digits of a phone. */
const RANGE_OF_AMOUNTS = /\b\d\d[05]00 ?- ?\d\d[05]00\b/g;
const EMAIL = /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}/g;
const RUN_OF_NUMBERS = /\+?\d[\d ()-]*/g;
const NUMBER = /\+?\d+/g;
const MOST_GROUPS_IN_A_PHONE = 6;
const FEWEST_DIGITS = 10;

export interface PastedMessage {
  name: string | null;
  phones: string[];
  email: string | null;
}

/** Who a forwarded message is about. Its sender's number counts only if the text gives none. */
export function readPastedMessage(message: string): PastedMessage {
  const lines = message.split('\n').map(line => withLatinDigits(tidyText(line)));
  const senders = lines.map(line => CHAT_HEADING.exec(line)?.[1] ?? '');
  const said = lines.map(line => line.replace(CHAT_HEADING, ''));
  const text = said.join('\n');
  const phones = phonesIn(text.replace(EMAIL, '\n').replace(RANGE_OF_AMOUNTS, '\n'));
  return {
    name: said.map(nameIn).find(Boolean) ?? null,
    phones: phones.length > 0 ? phones : phonesIn(senders.join('\n')),
    email: text.match(EMAIL)?.map(readEmail).find(Boolean) ?? null,
  };
}

function nameIn(line: string): string | undefined {
  return NAME_LINE.exec(line.replace(EMAIL, ','))?.[1]?.replace(AFTER_NAME, '').trim();
}

function phonesIn(text: string): string[] {
  const runs = text.match(RUN_OF_NUMBERS) ?? [];
  return [...new Set(runs.flatMap(run => phonesAmong(run.match(NUMBER) ?? [])))];
}

/** Groups of digits may hold two phones, or a phone beside a flat's number. */
function phonesAmong(groups: readonly string[]): string[] {
  const phones: string[] = [];
  for (let start = 0; start < groups.length; start++) {
    const ends = Math.min(groups.length, start + MOST_GROUPS_IN_A_PHONE);
    for (let end = start; end < ends; end++) {
      const digits = groups.slice(start, end + 1).join('');
      const phone = digits.length >= FEWEST_DIGITS && startsLikeAPhone(digits) && readPhone(digits);
      if (!phone) continue;
      phones.push(phone);
      start = end;
      break;
    }
  }
  return phones;
}

/** In running text, ten digits that start from 1 to 5 are more often a policy number than a landline. */
function startsLikeAPhone(digits: string): boolean {
  return /^[+06-9]/.test(digits);
}
