import { checkImport } from '../../dev/checkImport';
import { readCsv } from './readCsv';

function suggested(...lines) {
  const { mapping, alsoMapped } = checkImport(readCsv(lines.join('\n')));
  return { ...mapping, ...alsoMapped };
}

test.each([
  'MobileNo',
  'PHONE_NUMBER',
  'Contact No.',
  'Ph. No',
  'WhatsApp number',
  'फ़ोन नंबर',
  'ग्राहक का मोबाइल',
])('“%s” is the phone, whatever it holds', heading => {
  expect(suggested(`Name,${heading}`, 'Asha,later').phone).toEqual([heading]);
});

test.each(['Policy Holder', 'Insured Name', 'Name of Life Assured', 'बीमाधारक का नाम'])(
  'a register’s leads are named from “%s”, and not after their plan',
  heading => {
    const { name } = suggested(`Plan,${heading},Mobile`, 'Jeevan Anand,Asha Rao,9876500101');

    expect(name).toEqual([heading]);
  },
);

test('a name and a surname are joined', () => {
  expect(suggested('Surname,Name,Phone', 'Rao,Asha,9876500101').name).toEqual(['Name', 'Surname']);
});

test('a full name is taken in place of its parts', () => {
  expect(
    suggested('First Name,Last Name,Full Name,Phone', 'Asha,Rao,Asha Rao,9876500101').name,
  ).toEqual(['Full Name']);
});

test('“Contact” is the phone or the name, by what it holds', () => {
  expect(suggested('Name,Contact', 'Asha,9876500101').phone).toEqual(['Contact']);
  expect(suggested('Contact,Phone', 'Asha,9876500101').name).toEqual(['Contact']);
});

test.each([
  ['Alternate Phone', '9876500102', 'secondPhone'],
  ['Phone Code', '1', 'countryCode'],
  ['Code', '+1', 'countryCode'],
  ['शहर (City)', 'Pune', 'city'],
  ['શહેર / City', 'Surat', 'city'],
  ['City / District', 'Pune', 'city'],
  ['Person - Email', 'a@example.in', 'email'],
  ['Deal: Amount', '5000', 'dealValue'],
  ['what_is_your_approximate_budget?', '5 L', 'dealValue'],
  ['आप किस शहर में रहते हैं?', 'रीवा', 'city'],
  ['What is the name of your company?', 'Rao Tools', 'company'],
  ['Premium in Lakhs', '2', 'dealValue'],
])('“%s” over %s feeds %s', (heading, cell, field) => {
  expect(suggested(`Name,Phone,${heading}`, `Asha,9876500101,${cell}`)[field]).toEqual([heading]);
});

test.each([
  'Agent: City',
  'Father / Husband Name',
  'Area (sq ft)',
  'Do you live in this city?',
  'What carpet area do you need?',
  'What is your father’s address?',
])('“%s” feeds no field', heading => {
  expect(suggested(`Name,Phone,${heading}`, 'Asha,9876500101,Wai')).toEqual({
    name: ['Name'],
    phone: ['Phone'],
  });
});

test('a list of firms takes the company for the name', () => {
  expect(suggested('Company,Phone', 'Rao Tools,9876500101').name).toEqual(['Company']);
});

test('someone else’s number is never taken for the lead’s', () => {
  expect(
    suggested('Name,Email,Agent Mobile', 'Asha,asha@example.in,9876500101').phone,
  ).toBeUndefined();
});

test.each([
  ['Hot', 'status'],
  ['Negotiation', 'stage'],
  ['Site visit done', 'stage'],
])('a “Status” column that says %s feeds the %s', (value, field) => {
  expect(suggested('Name,Phone,Status', `Asha,9876500101,${value}`)[field]).toEqual(['Status']);
});
