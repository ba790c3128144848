import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { tidyText, withLatinDigits } from './text';

const INDIAN_MOBILE = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** A phone number in E.164, or null if the text is not one. With no country code, India's is assumed. */
export function readPhone(text: string): string | null {
  const compact = withLatinDigits(tidyText(text)).replace(/[\s().-]/g, '');
  const mobile = INDIAN_MOBILE.exec(compact);
  if (mobile) return `+91${mobile[1]}`;

  const parsed = parsePhoneNumberFromString(compact, { defaultCountry: 'IN', extract: false });
  return parsed?.isValid() ? parsed.number : null;
}
