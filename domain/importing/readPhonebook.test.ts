import { checkImport } from '../../dev/checkImport';
import { readPhonebook } from './readPhonebook';

function leadOf(...lines) {
  const card = ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\n');
  return checkImport(readPhonebook(card)).leads[0];
}
const ASHA = ['FN:Asha Rao', 'TEL:9876500101'];

test('an iPhone’s card gives its fields, and its other details as a note', () => {
  const lead = leadOf(
    'PRODID:-//Apple Inc.//iPhone OS 18.1//EN',
    'N:Rao;Asha;;;',
    'FN:Asha Rao',
    'ORG:Rao\\, Sons;Purchase',
    'item1.EMAIL;type=INTERNET;type=pref:asha@example.in',
    'TEL;type=HOME;type=VOICE:020 2555 0143',
    'TEL;type=CELL;type=VOICE;type=pref:+91 98765 00101',
    'item2.ADR;type=HOME;type=pref:;;12 Station Road\\nCamp;Pune;;411001;',
    'item3.X-ABDATE:2001-02-14',
    'item3.X-ABLabel:_$!<Anniversary>!$_',
    'NOTE:Met at the ex',
    ' po; ring on Sunday',
  );

  expect(lead).toEqual({
    name: 'Asha Rao',
    phone: '+919876500101',
    secondPhone: '+912025550143',
    email: 'asha@example.in',
    company: 'Rao, Sons, Purchase',
    address: '12 Station Road, Camp, 411001',
    city: 'Pune',
    note: 'Notes: Met at the expo; ring on Sunday\nOther details: Anniversary: 2001-02-14',
  });
});

test('a version 4 card’s phone is read from its link', () => {
  expect(leadOf('FN:Asha', 'TEL;VALUE=uri;TYPE="voice,cell":tel:+91-98765-00101').phone).toBe(
    '+919876500101',
  );
});

test.each([
  ['N:Rao;Asha;;;', 'Asha Rao'],
  ['ORG:Rao Tools', 'Rao Tools'],
])('a card with only %s is named %s', (line, name) => {
  expect(leadOf(line, 'TEL:9876500101').name).toBe(name);
});

test('a label that was typed for a number reaches the note', () => {
  expect(leadOf(...ASHA, 'item1.TEL:9876500102', 'item1.X-ABLabel:Husband').note).toBe(
    'Other details: Husband: 9876500102',
  );
});

test('a number that WhatsApp saved a second time is one number', () => {
  expect(leadOf(...ASHA, 'TEL;CELL:+919876500101')).not.toHaveProperty('secondPhone');
});

test.each([
  ['spaces after a soft line break', 'NOTE;ENCODING=QUOTED-PRINTABLE:Met=0A=  ', 'at six'],
  ['a bare line break', 'NOTE:Met', 'at six'],
])('a note with %s is whole', (_, ...lines) => {
  expect(leadOf(...lines, ...ASHA).note).toBe('Notes: Met\nat six');
});

test('a photo that ends in “=” does not swallow the next line', () => {
  expect(leadOf('PHOTO;ENCODING=b:AAA=', ...ASHA).name).toBe('Asha Rao');
});

test('more than 5,000 contacts are refused', () => {
  expect(() => readPhonebook('BEGIN:VCARD\nEND:VCARD\n'.repeat(5001))).toThrow('tooManyRows');
});
