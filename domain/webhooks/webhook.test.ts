import { isPublicHttpsUrl } from './webhook';

test.each([
  'https://hooks.example.com/hooks/catch/123/abc/',
  'HTTPS://CRM.Example.com:8443?token=a@b',
  'https://example.com',
])('%s is taken', url => {
  expect(isPublicHttpsUrl(url)).toBe(true);
});

test.each([
  'http://example.com/',
  'example.com/hook',
  'https://localhost/',
  'https://app.localhost/',
  'https://crm.office.internal/',
  'https://192.168.1.10/',
  'https://[::1]/',
  'https://user:secret@example.com/',
  'https://example.com:99999/',
  'https://example.com/two words',
])('%s is refused', url => {
  expect(isPublicHttpsUrl(url)).toBe(false);
});
