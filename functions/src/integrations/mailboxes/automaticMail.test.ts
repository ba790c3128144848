import { isAutomaticMail } from './automaticMail';

test.each([
  ['Auto-Submitted', 'auto-replied', true],
  ['auto-submitted', 'Auto-Generated', true],
  ['Auto-Submitted', 'no', false],
  ['Precedence', 'bulk', true],
  ['Precedence', 'list', false],
  ['X-Autoreply', 'yes', true],
])('the header %s: %s marks a mail as automatic: %s', (name, value, isAutomatic) => {
  expect(isAutomaticMail('Re: Site visit', [{ name, value }])).toBe(isAutomatic);
});

test.each([
  ['Automatic reply: Site visit', true],
  ['Automatic reply', true],
  ['Out of Office: Site visit', true],
  ['Re: Automatic reply: Site visit', false],
  ['Out of office next week, can we meet today?', false],
])('the subject “%s” marks a mail as automatic: %s', (subject, isAutomatic) => {
  expect(isAutomaticMail(subject, [])).toBe(isAutomatic);
});
