import { LEAD_LIMITS } from '../model/lead';
import { tidyText, withLatinDigits } from './text';

const UNITS: [RegExp, number][] = [
  [/^$/, 1],
  [/^(k|thousand|हज़ार|हजार)$/, 1e3],
  [/^(l|lacs?|lakhs?|लाख)$/, 1e5],
  [/^(crs?|crores?|करोड़|करोड)$/, 1e7],
];

const CURRENCY_MARKS = /^(₹|rs\.?|inr|रु\.?|[$€£])|(\/-|₹|inr|rupees)$/g;

/** Plain digits, or digits in Indian or Western groups, then any decimals and a unit. */
const NUMBER_AND_UNIT = /^((?:\d{1,3}(?:,\d{2,3})*,\d{3}|\d+)(?:\.\d+)?) ?(\D*?)\.?$/;

/** An amount of money, such as `₹1,50,000` or `1.2 Cr`, or null if the text is not one. */
export function readAmount(text: string): number | null {
  const bare = withLatinDigits(tidyText(text)).toLowerCase().replace(CURRENCY_MARKS, '').trim();
  const [, digits, unit = ''] = NUMBER_AND_UNIT.exec(bare) ?? [];
  const scale = UNITS.find(([name]) => name.test(unit))?.[1];
  if (digits === undefined || scale === undefined) return null;

  const amount = Math.round(Number(digits.replace(/,/g, '')) * scale * 100) / 100;
  return amount <= LEAD_LIMITS.dealValue ? amount : null;
}
