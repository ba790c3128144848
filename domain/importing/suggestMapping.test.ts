import { checkImport } from '../../dev/checkImport';

function suggested(...lines) {
  const { mapping, alsoMapped } = checkImport(Buffer.from(lines.join('\n')));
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

test('a spare phone column is used once a row has no other number', () => {
  const mapping = suggested('Name,Alternate Phone,Phone', 'Asha,,9876500101', 'Kiran,9876500102,');

  expect(mapping.phone).toEqual(['Phone', 'Alternate Phone']);
});

test('someone else’s number is never taken for the lead’s', () => {
  expect(
    suggested('Name,Email,Agent Mobile', 'Asha,asha@example.in,9876500101').phone,
  ).toBeUndefined();
});

test.each([
  ['Hot', 'status'],
  ['Negotiation', 'stage'],
  ['Site visit done', 'notes'],
])('a “Status” column that says %s feeds the %s', (value, field) => {
  expect(suggested('Name,Phone,Status', `Asha,9876500101,${value}`)[field]).toEqual(['Status']);
});
