import { longestServingAdmin } from './assignment';

test('the longest-serving Admin is the earliest to have joined who is still active', () => {
  const admins = [
    { id: 'newest', role: 'admin', joinedAt: 3, active: true },
    { id: 'senior', role: 'admin', joinedAt: 2, active: true },
    { id: 'founder', role: 'admin', joinedAt: 1, active: false },
  ];
  expect(longestServingAdmin(admins).id).toBe('senior');
});
