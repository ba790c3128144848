import { readRequest } from './dialects';
import { isTooIntricate } from './postedLines';
import { readAnswers } from './readAnswers';

const project = { id: 'project', label: 'Project', type: 'text', choices: [] };
const workspace = { sources: [], customFields: [project] };
const ZOYA = { name: 'Zoya Khan', mobile: '7034567890' };

function read(posted) {
  const { lines, ...request } = readRequest(posted);
  const options = { alsoRead: ['source'], fallbackSource: 'Portal', now: 0 };
  const { fields, answers } = readAnswers(lines, workspace, options);
  return { ...request, fields, note: answers.map(({ label, value }) => `${label}: ${value}`) };
}

test('posted names are read as an import reads headings, and custom fields by label', () => {
  const { fields, note } = read({
    ...ZOYA,
    Email: 'Z@example.in',
    budget: '55 lakh',
    project: 'Aria',
  });

  expect({ ...fields, note }).toMatchObject({
    phone: '+917034567890',
    email: 'z@example.in',
    dealValue: 5_500_000,
    custom: { project: 'Aria' },
    note: [],
  });
});

test('whatever no field takes is in the note, the message first', () => {
  const posted = {
    ...ZOYA,
    bhk: [2, 3],
    budget: '50-60 lakh',
    utm_source: 'ads',
    notes: 'Ring me',
  };

  expect(read(posted).note).toEqual([
    'notes: Ring me',
    'budget: 50-60 lakh',
    'bhk: 2, 3',
    'utm_source: ads',
  ]);
});

test('“contact” is the phone when it holds one', () => {
  expect(read({ name: 'Zoya', contact: '7034567890' }).fields.phone).toBe('+917034567890');
});

test('a lead that is nested in the body is read', () => {
  expect(read({ data: { lead: ZOYA }, listing: { name: 'Aria' } })).toMatchObject({
    fields: { name: 'Zoya Khan', phone: '+917034567890' },
    note: ['listing.name: Aria'],
  });
});

test('a body with several leads is not mixed into one', () => {
  expect(read({ leads: [ZOYA, { mobile: '7034567891' }] }).fields.phone).toBeNull();
});

test('IndiaMART’s push is read', () => {
  const RESPONSE = {
    UNIQUE_QUERY_ID: '1042',
    SENDER_NAME: 'Dhaval Sojitra',
    SENDER_MOBILE: '+91-9876500601',
    SENDER_MOBILE_ALT: '+91-9876500602',
    SENDER_EMAIL: '',
    SENDER_COMPANY: 'Sojitra Packs',
    SENDER_ADDRESS: '4 GIDC',
    SENDER_CITY: 'Rajkot',
    RECEIVER_MOBILE: '9876500600',
  };

  expect(read({ CODE: 200, STATUS: 'SUCCESS', RESPONSE })).toMatchObject({
    dialect: 'indiaMart',
    repeatId: '1042',
    fields: {
      phone: '+919876500601',
      secondPhone: '+919876500602',
      company: 'Sojitra Packs',
      address: '4 GIDC',
    },
    note: ['UNIQUE_QUERY_ID: 1042', 'RECEIVER_MOBILE: 9876500600'],
  });
});

test('a Google Ads lead is read, and the advertiser’s key is kept nowhere', () => {
  const posted = {
    lead_id: 'TeSt-1',
    google_key: 'hush',
    user_column_data: [
      { column_id: 'FIRST_NAME', column_name: 'पहला नाम', string_value: 'Zoya' },
      { column_id: 'LAST_NAME', string_value: 'Khan' },
      { column_id: 'PHONE_NUMBER', string_value: '+917034567890' },
      { column_id: 'PURCHASE_TIMELINE', column_name: 'When will you buy?', string_value: 'Soon' },
    ],
  };

  expect(read(posted)).toMatchObject({
    repeatId: 'TeSt-1',
    fields: { name: 'Zoya Khan', phone: '+917034567890' },
    note: ['When will you buy?: Soon', 'lead_id: TeSt-1'],
  });
});

test('JustDial’s company is the advertiser’s own, and its do-not-call mark is worded', () => {
  const posted = {
    ...ZOYA,
    leadid: 'JD1',
    phone: '02025550143',
    company: 'Sahyadri',
    dncmobile: '1',
  };

  expect(read(posted)).toMatchObject({
    fields: { phone: '+917034567890', secondPhone: '+912025550143', company: null },
    note: ['leadid: JD1', 'Listing: Sahyadri', 'Mobile is on the do-not-call list: yes'],
  });
});

test.each([
  ['301 fields', { ...Array(301).fill('x') }],
  ['lists within lists', JSON.parse('['.repeat(50) + ']'.repeat(50))],
])('a body of %s is too intricate', (_, body) => {
  expect(isTooIntricate(body)).toBe(true);
});
