import { addressOn, contactLink, mapLink, placeOf } from './contactLinks';

const AWKWARD = 'नमस्ते 🙏 50% off & more? a+b=c #1';

test('a call goes to the dialer', () => {
  expect(contactLink('call', '+919876543210')).toBe('tel:+919876543210');
});

test('a lead with only a second phone is called on that', () => {
  const contact = { phone: null, secondPhone: '+919876543210', email: null };

  expect(addressOn('call', contact)).toBe('+919876543210');
});

test('any address reaches the map as it was written', () => {
  expect(new URL(mapLink(AWKWARD)).searchParams.get('query')).toBe(AWKWARD);
});

test('the map is also told the city that an address leaves out', () => {
  expect(placeOf({ address: '12 Baner Road', area: 'Baner', city: 'Pune' })).toBe(
    '12 Baner Road, Pune',
  );
});

test('WhatsApp gets the number without its plus', () => {
  expect(contactLink('whatsapp', '+919876543210')).toBe('https://wa.me/919876543210');
});

test('any text reaches WhatsApp as it was written', () => {
  const link = new URL(contactLink('whatsapp', '+919876543210', { subject: null, body: AWKWARD }));

  expect([...link.searchParams]).toEqual([['text', AWKWARD]]);
});

test('mail writes spaces as %20 and ends lines with CRLF', () => {
  expect(contactLink('email', 'kiran@example.com', { subject: 'Your flat', body: 'a\nb' })).toBe(
    'mailto:kiran@example.com?subject=Your%20flat&body=a%0D%0Ab',
  );
});

test('neither an address nor a subject can add a recipient', () => {
  const draft = { subject: 'Hi&bcc=other@example.com', body: 'Hi' };
  const link = new URL(contactLink('email', 'kiran?cc=other&x=@example.com', draft));

  expect([...link.searchParams.keys()]).toEqual(['subject', 'body']);
});
