import { formatMoney, formatShortMoney } from './format';

test.each([
  [450_000, 'INR', '₹4,50,000'],
  [82_500.5, 'INR', '₹82,500.50'],
  [450_000, 'USD', '$450,000'],
])('%d %s is written %s', (amount, currency, text) => {
  expect(formatMoney(amount, currency)).toBe(text);
});

test.each([
  [1500, '₹1,500'],
  [99_999, '₹99,999'],
  [100_000, '₹1L'],
  [450_000, '₹4.5L'],
  [9_999_999, '₹1Cr'],
  [12_000_000, '₹1.2Cr'],
  [12_345_000_000, '₹1,235Cr'],
])('a tile shows %d rupees as %s', (amount, text) => {
  expect(formatShortMoney(amount, 'INR', 'en')).toBe(text);
});
