import { adLeadSchema, asEnquiry } from './adLead';

function read(answers, questions = [], others = {}) {
  const field_data = Object.entries(answers).map(([name, value]) => ({ name, values: [value] }));
  const lead = adLeadSchema.parse({ id: '1', form_id: '2', field_data, ...others });
  return asEnquiry(lead, { id: '2', questions }, { sources: [], customFields: [] });
}

test('a translated question is known by its type', () => {
  const { fields } = read({ मोबाइल: '98765 43210' }, [{ key: 'मोबाइल', type: 'PHONE' }]);
  expect(fields.phone).toBe('+919876543210');
});

test('a first and a last name make one name, whichever comes first', () => {
  expect(read({ last_name: 'Rao', first_name: 'Kiran' }).fields.name).toBe('Kiran Rao');
});

test('a lead with no name goes by its phone', () => {
  expect(read({ phone_number: '+919876543210' }).fields.name).toBe('+919876543210');
});

test('a phone that cannot be read is kept in the note', () => {
  const value = '<test lead: dummy data for phone_number>';
  expect(read({ full_name: 'Kiran Rao', phone_number: value })).toMatchObject({
    fields: { phone: null },
    answers: [{ label: 'phone_number', value }],
  });
});

test('a second phone, a company and an address fill their fields', () => {
  const { fields, answers } = read({
    full_name: 'Kiran Rao',
    phone_number: '9876543210',
    work_phone_number: '9876500000',
    company_name: 'Rao Textiles',
    street_address: '4 MG Road',
  });

  expect(fields).toMatchObject({
    secondPhone: '+919876500000',
    company: 'Rao Textiles',
    address: '4 MG Road',
  });
  expect(answers).toEqual([]);
});

test('a third phone is kept in the note', () => {
  const { answers } = read({
    phone_number: '9876543210',
    work_phone_number: '9876500000',
    whatsapp_number: '9876511111',
  });
  expect(answers).toEqual([{ label: 'whatsapp_number', value: '9876511111' }]);
});

test('a ticked consent box is kept in the note', () => {
  const custom_disclaimer_responses = [{ checkbox_key: 'offers', is_checked: '1' }];
  const { answers } = read({}, [], { custom_disclaimer_responses });
  expect(answers).toEqual([{ label: 'offers', value: '✓' }]);
});
