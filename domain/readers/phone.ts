import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { filledText, tidyText, withLatinDigits } from './text';

const E164 = /^\+\d{7,15}$/;
const INDIAN_MOBILE = /^(?:\+91|0{0,2}91)?0?([6-9]\d{9})$/;

/** Facebook leads a number with `p:`. Spreadsheets lead it with `'`, wrap it in `="…"` or add `.0`. */
const WRAPPING = /^(?:p:|tel:|['’`]|=?")+|"$|(?<=\d{10})\.00?$/gi;
const SEPARATORS = /[\s().\u2010-\u2015\u2212-]|\u200c|\u200d/g;
const GROUPED_AS_AN_AMOUNT = /^\d{1,3}(?:,\d{2,3})+$/;
const SCIENTIFIC = /^(\d)[.,](\d+)e\+?(\d+)$/i;

/** A phone number in E.164, or null if the text is not one. With no country code, India's is assumed. */
export function readPhone(text: string): string | null {
  const bare = withLatinDigits(tidyText(text)).replace(WRAPPING, '');
  if (hasLostDigits(bare)) return null;

  const compact = bare.replace(SCIENTIFIC, '$1$2').replace(SEPARATORS, '');
  const mobile = INDIAN_MOBILE.exec(compact);
  if (mobile) return `+91${mobile[1]}`;

  const parsed = parsePhoneNumberFromString(compact, { defaultCountry: 'IN', extract: false });
  return parsed?.isValid() && E164.test(parsed.number) ? parsed.number : null;
}

/** Whether a spreadsheet rounded a number to a form such as `9.19877E+11`. */
export function hasLostDigits(text: string): boolean {
  const [, , decimals, exponent] = SCIENTIFIC.exec(text) ?? [];
  return decimals !== undefined && decimals.length !== Number(exponent);
}

/** The numbers in a text that may list several. */
export function listedPhones(text: string): string[] {
  return text
    .replace(/#?\bN\/A\b/gi, '')
    .replace(GROUPED_AS_AN_AMOUNT, digits => digits.replace(/,/g, ''))
    .replace(/(\d{10}) +(?=\+?\d{10})/g, '$1,')
    .split(/:::|[,;/|&\r\n]| or | and /i)
    .map(filledText)
    .filter(Boolean);
}
