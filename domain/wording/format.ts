import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import type { Language } from '../model/member';
import type { CustomField } from '../model/workspace';

const LAKH = 1e5;
const CRORE = 1e7;
const UNIT_NAMES = {
  en: { lakh: 'L', crore: 'Cr' },
  hi: { lakh: ' लाख', crore: ' करोड़' },
};

/** Building a NumberFormat is slow on Hermes, so each is built once. */
const moneyFormats = new Map<string, Intl.NumberFormat>();

/** The whole amount: `₹4,50,000`, with paise only where there are some. */
export function formatMoney(amount: number, currency: string): string {
  const decimals = Math.round(amount * 100) % 100 === 0 ? 0 : 2;
  const key = `${currency}${decimals}`;
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(key, format);
  return format.format(amount);
}

/** For tiles: rupees in lakh and crore from one lakh up, such as `₹4.5L`. */
export function formatShortMoney(amount: number, currency: string, language: Language): string {
  if (currency !== 'INR' || amount < LAKH) return formatMoney(Math.round(amount), currency);
  const lakhs = Number((amount / LAKH).toFixed(2));
  if (lakhs < CRORE / LAKH) return `₹${lakhs}${UNIT_NAMES[language].lakh}`;
  const crores = Number((amount / CRORE).toFixed(amount < 100 * CRORE ? 2 : 0));
  return `₹${formatNumber(crores)}${UNIT_NAMES[language].crore}`;
}

const indianGroups = new Intl.NumberFormat('en-IN');

export function formatNumber(value: number): string {
  return indianGroups.format(value);
}

/** Takes `YYYY-MM-DD`, or a time in this device's zone. */
export function formatDay(day: string | number, language: Language): string {
  return dayjs(day).locale(language).format('D MMM YYYY');
}

export function formatMoment(time: number, language: Language): string {
  return dayjs(time).locale(language).format('D MMM YYYY, h:mm a');
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}

export function formatCustomValue(field: CustomField, value: string, language: Language): string {
  if (field.type === 'date') return formatDay(value, language);
  return field.type === 'number' ? formatNumber(Number(value)) : value;
}
