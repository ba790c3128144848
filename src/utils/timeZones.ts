/** Hermes cannot list the world's zones. These cover the currencies on offer and India's neighbours. */
const COMMON_ZONES = [
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Dhaka',
  'Asia/Colombo',
  'Asia/Dubai',
  'Asia/Riyadh',
  'Asia/Singapore',
  'Australia/Perth',
  'Australia/Sydney',
  'Europe/London',
  'Europe/Berlin',
  'America/Toronto',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
];

export function phoneTimeZone(): string {
  // Many phones still give India's zone its old name.
  return Intl.DateTimeFormat().resolvedOptions().timeZone.replace('Calcutta', 'Kolkata');
}

export function timeZoneOptions(current: string) {
  const zones = new Set([current, phoneTimeZone(), ...COMMON_ZONES]);
  return [...zones].map(zone => ({ value: zone, label: zone.replace(/_/g, ' ') }));
}
