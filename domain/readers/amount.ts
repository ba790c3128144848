import { LEAD_LIMITS } from '../leadFields/schema';
import { tidyText, withLatinDigits } from './text';

const UNITS: [RegExp, number][] = [
  [/^$/, 1],
  [/^(k|thousand|हज़ार|हजार)$/, 1e3],
  [/^(l|lacs?|lakhs?|लाख)$/, 1e5],
  [/^(crs?|crores?|करोड़|करोड)$/, 1e7],
];

const CURRENCY_MARKS = /^(₹|rs\.?|inr|रु\.?|[$€£])|(\/-|₹|inr|rs\.?|rupees|रुपये|रुपए)$/g;

/** Plain digits, or digits in Indian or Western groups, then any decimals, exponent and unit. */
const NUMBER_AND_UNIT = /^((?:\d{1,3}(?:,\d{2,3})*,\d{3}|\d+)(?:\.\d+)?(?:e\+?\d\d?)?) ?(\D*?)\.?$/;

/** `150 000`, `1.500.000` or `150.000,50`, as a computer set up for Europe writes them. */
const EUROPEAN = /^(\d{1,3}(?:[ .]\d{3})+|\d{4,})(?:,(\d\d?))?$/;

/** `150.000` could be either of two amounts a thousand times apart, so it is not guessed. */
const POINT_OR_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;

/** An amount of money, such as `₹1,50,000` or `1.2 Cr`, or null if the text is not one. */
export function readAmount(text: string): number | null {
  const bare = withLatinDigits(tidyText(text).normalize('NFKC'))
    .toLowerCase()
    .replace(CURRENCY_MARKS, '')
    .trim();
  if (POINT_OR_GROUP.test(bare)) return null;

  const [, digits, unit = ''] = NUMBER_AND_UNIT.exec(withDecimalPoint(bare)) ?? [];
  const scale = UNITS.find(([name]) => name.test(unit))?.[1];
  if (digits === undefined || scale === undefined) return null;

  const amount = Math.round(Number(digits.replace(/,/g, '')) * scale * 100) / 100;
  return amount <= LEAD_LIMITS.dealValue ? amount : null;
}

function withDecimalPoint(text: string): string {
  const [, whole, decimals = '0'] = EUROPEAN.exec(text) ?? [];
  return whole === undefined ? text : `${whole.replace(/\D/g, '')}.${decimals}`;
}
