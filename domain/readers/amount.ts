import { LEAD_LIMITS } from '../leadFields/schema';
import { tidyText, withLatinDigits } from './text';

const UNITS: [RegExp, number][] = [
  [/^$/, 1],
  [/^(k|thousands?|हज़ार|हजार)$/, 1e3],
  [/^(l|lacs?|lakhs?|लाख)$/, 1e5],
  [/^(mn|millions?)$/, 1e6],
  [/^(crs?|crores?|करोड़|करोड)$/, 1e7],
];

const CURRENCY_MARKS = /^(₹|rs\.?|inr|रु\.?|[$€£])|(\/-|₹|inr|rs\.?|rupees|रुपये|रुपए)$/g;

/** Plain digits, or digits in Indian or Western groups, then any decimals, exponent and unit. */
const NUMBER_AND_UNIT = /^((?:\d{1,3}(?:,\d{2,3})*,\d{3}|\d+)(?:\.\d+)?(?:e\+?\d\d?)?) ?(\D*?)\.?$/;

/** `150 000`, `1.500.000` or `150.000,50`, as a computer set up for Europe writes them. */
const EUROPEAN = /^(\d{1,3}(?:[ .]\d{3})+|\d{4,})(?:,(\d\d?))?$/;

/** `150.000` could be either of two amounts a thousand times apart, so it is not guessed. */
const POINT_OR_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;

/** As in `लाखों में`. */
const HINDI_PLURAL = /\u094b\u0902/g;

/** Under "in lakhs" or "in crores", a figure this large was typed in full. */
const TYPED_IN_FULL = 1e5;

/**
 * An amount of money, such as `₹1,50,000` or `1.2 Cr`, or null if the text is not one.
 * A figure with no unit of its own counts in `headingScale`.
 */
export function readAmount(text: string, headingScale = 1): number | null {
  const bare = withLatinDigits(tidyText(text).normalize('NFKC'))
    .toLowerCase()
    .replace(CURRENCY_MARKS, '')
    .trim();
  const isAmbiguous = POINT_OR_GROUP.test(bare);
  if (isAmbiguous && headingScale === 1) return null;

  const [, digits, unit = ''] =
    NUMBER_AND_UNIT.exec(isAmbiguous ? bare : withDecimalPoint(bare)) ?? [];
  const ownScale = scaleOf(unit);
  if (digits === undefined || ownScale === undefined) return null;

  const figure = Number(digits.replace(/,/g, ''));
  const isInFull = Math.min(figure, headingScale) >= TYPED_IN_FULL;
  const scale = unit === '' && !isInFull ? headingScale : ownScale;
  const amount = Math.round(figure * scale * 100) / 100;
  return amount <= LEAD_LIMITS.dealValue ? amount : null;
}

/** 100,000 for `Budget (in Lakhs)`, and 1 for a heading that names no unit. */
export function scaleOfHeading(heading: string): number {
  if (/\b000'?s?\)/.test(heading) && !/[1-9]/.test(heading)) return 1e3;
  const words = heading
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(HINDI_PLURAL, '')
    .toLowerCase()
    .split(/[^a-z\d\u0900-\u0963]+/);
  // In "Budget (above 50 lakh)" the unit belongs to the 50.
  const units = words.filter((_, at) => !/\d/.test(words[at - 1] ?? ''));
  const [scale = 1, another] = new Set(units.map(scaleOf).filter(each => each && each > 1));
  return another ? 1 : scale;
}

function scaleOf(unit: string): number | undefined {
  return UNITS.find(([name]) => name.test(unit))?.[1];
}

function withDecimalPoint(text: string): string {
  const [, whole, decimals = '0'] = EUROPEAN.exec(text) ?? [];
  return whole === undefined ? text : `${whole.replace(/\D/g, '')}.${decimals}`;
}
