import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { filledContact, tidyText, withLatinDigits } from './text';

/** An Indian number has ten digits unless it is toll-free. The library's small metadata allows more. */
const PLAUSIBLE = /^\+(?:91(?:\d{10}|18[06]0\d{7,9})|(?!91)\d{7,15})$/;
const INDIAN_MOBILE = /^(?:\+91|0{0,2}91)?0?([6-9]\d{9})$/;
/** What most cells of a large file hold. */
const PLAIN_MOBILE = /^(?:\+91[ -]?)?([6-9]\d{4})[ -]?(\d{5})$/;

/** Facebook leads a number with `p:`. Spreadsheets lead it with `'`, wrap it in `="…"` or add `.0`. */
const WRAPPING = /^(?:p:|tel:|['’`]|=?")+|"$|(?<=\d{10})\.00?$/gi;
const SEPARATORS = /[\s().\u2010-\u2015\u2212-]|\u200c|\u200d/g;
const GROUPED_AS_AN_AMOUNT = /^\d{1,3}(?:,\d{2,3})+(?:\.00)?$/gm;
const SCIENTIFIC = /^(\d)[.,](\d+)e\+?(\d+)$/i;
/** In English or in any Indian script. */
const REMARK_WORD = /((?<![^\s(-])[\u0900-\u0963\u0980-\u0dffa-z'’[\]]+(?![^\s().:-]))/i;
const GROUP_BREAK = /\.?[\s():\u2010-\u2015-]+/;
const MOST_GROUPS_IN_A_NUMBER = 7;

const COUNTRY_NAMES = new Map(
  Object.entries({ india: 'IN', ind: 'IN', भारत: 'IN', usa: 'US', uk: 'GB', uae: 'AE' }),
);

/** The phones or emails that a text lists. */
export interface Listing {
  values: string[];
  /** False if the text says more than these, such as a remark or a value that cannot be read. */
  isWhole: boolean;
}

/** A phone number in E.164, or null if the text is not one. With no country code, India's is assumed. */
export function readPhone(text: string): string | null {
  const bare = withLatinDigits(tidyText(text)).replace(WRAPPING, '');
  if (hasLostDigits(bare)) return null;

  const compact = bare.replace(SCIENTIFIC, '$1$2').replace(SEPARATORS, '');
  const mobile = INDIAN_MOBILE.exec(compact);
  if (mobile) return `+91${mobile[1]}`;
  if (!/^(?:\+\d{7,}|\d{10,})$/.test(compact)) return null;

  const parsed = parsePhoneNumberFromString(compact, { defaultCountry: 'IN', extract: false });
  return parsed?.isValid() && PLAUSIBLE.test(parsed.number) ? parsed.number : null;
}

/** Whether a spreadsheet rounded a number to a form such as `9.19877E+11`. */
export function hasLostDigits(text: string): boolean {
  const [, , decimals, exponent] = SCIENTIFIC.exec(text) ?? [];
  return decimals !== undefined && decimals.length !== Number(exponent);
}

/** The digits of a country's code, from `971`, `+971`, `00971` or `AE`. */
export function readCallingCode(text: string): string | null {
  const country = COUNTRY_NAMES.get(text.toLowerCase()) ?? text.toUpperCase();
  if (isSupportedCountry(country)) return getCountryCallingCode(country);
  const figures = withLatinDigits(text);
  return /^\D*0*([1-9]\d{0,2})\D*$/.exec(String(Number(figures) || figures))?.[1] ?? null;
}

/**
 * Every number in a text such as `98765 03101 98765 03191 (Husband)`. Those with no code
 * get `callingCode`, and cannot be read if it is null.
 */
export function readPhones(text: string, callingCode: string | null = '91'): Listing {
  const plain = callingCode === '91' && PLAIN_MOBILE.exec(text);
  if (plain) return { values: [`+91${plain[1]}${plain[2]}`], isWhole: true };

  const read = callingCode === '91' ? readPhone : (each: string) => readAbroad(each, callingCode);
  const found = listedPhones(text).flatMap(
    entry => read(entry) ?? entry.split(REMARK_WORD).flatMap(part => numbersIn(part, read)),
  );
  const values = [...new Set(found)].filter(phone => phone !== null);
  return { values, isWhole: !found.includes(null) };
}

/** The entries of a text that may list several numbers. */
export function listedPhones(text: string): string[] {
  return text
    .replace(/#?\bN\/A\b|#DIV\/0!/gi, '')
    .replace(GROUPED_AS_AN_AMOUNT, digits => digits.replace(/,/g, ''))
    .replace(/^(\d),(?=\d+e\+?\d+$)/gim, '$1.')
    .split(/:::|[,;/|&\r\n]| or | and /i)
    .map(filledContact)
    .filter(Boolean);
}

function readAbroad(text: string, callingCode: string | null): string | null {
  const bare = text.replace(WRAPPING, '').replace(/\.0$/, '').replace(SCIENTIFIC, '$1$2');
  if (/^\(?(?:\+|00)/.test(bare)) return readPhone(bare);
  if (callingCode === null || hasLostDigits(text)) return null;
  const hasCodeAlready = bare.startsWith(callingCode);
  return readPhone(`+${callingCode}${bare}`) ?? (hasCodeAlready ? readPhone(`+${bare}`) : null);
}

/**
 * The numbers that groups of digits make, one after another. If any digits are left over,
 * there is only null, since they may be a country's code or a slip of the finger.
 */
function numbersIn(text: string, read: (text: string) => string | null): string[] | null {
  const groups = text.split(GROUP_BREAK).filter(Boolean);
  const numbers: string[] = [];
  for (let at = 0; at < groups.length;) {
    const run = groups.slice(at, at + MOST_GROUPS_IN_A_NUMBER);
    while (run.length > 0 && !read(run.join(' '))) run.pop();
    const number = read(run.join(' '));
    if (!number) return null;
    numbers.push(number);
    at += run.length;
  }
  return numbers;
}
