import { formatNumber } from '../../../domain/wording/format';

/** A dash for null. Small shares keep a decimal, since 0.4% and 1.4% are far apart as conversion rates. */
export function formatPercent(fraction: number | null): string {
  if (fraction === null) return '–';
  const decimals = fraction < 0.1 ? 1 : 0;
  return `${formatNumber(Number((fraction * 100).toFixed(decimals)))}%`;
}
