import { readAmount, scaleOfHeading } from './amount';

test.each([
  '150000',
  '₹1,50,000',
  'Rs. 1,50,000/-',
  '150,000.00',
  '1.5 L',
  '1.5 लाख',
  '150k',
  '1.5E+05',
  '150 000',
  '150.000,00',
  '150000,0',
  '१५००००',
  '１５００００．０',
])('%s is a lakh and a half', text => {
  expect(readAmount(text)).toBe(150_000);
});

test('a crore may have three decimals', () => {
  expect(readAmount('1.125 Cr')).toBe(11_250_000);
});

test.each(['40-50 L', 'about 5000', '-5000', '150.000', '1,50', '#REF!', 'Infinity', '1e99'])(
  '%s is not guessed at',
  text => {
    expect(readAmount(text)).toBeNull();
  },
);

test.each([
  ['Budget (in Lakhs)', '45', 4_500_000],
  ['Budget (in Lakhs)', '1.2 Cr', 12_000_000],
  ['Budget (in Lakhs)', '45,00,000', 4_500_000],
  ['Value ₹ Cr', '1.250', 12_500_000],
  ["Premium (Rs '000)", '48', 48_000],
  ['बजट (लाख में)', '45', 4_500_000],
  ['बजट (लाखों में)', '45', 4_500_000],
  ['Budget (up to 50 lakh)', '45000', 45_000],
])('under “%s”, %s is %i', (heading, text, amount) => {
  expect(readAmount(text, scaleOfHeading(heading))).toBe(amount);
});
