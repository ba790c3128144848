import { newTask } from '../model/task';
import { newActivity } from '../model/timeline';
import { HOUR, MINUTE } from '../time';
import { contactOfTick } from './ticking';

const NOW = 10 * HOUR;
const task = values =>
  newTask({ id: 't', leadId: 'lead', title: 'Site visit', assigneeId: 'priya', ...values });
const callAt = at =>
  newActivity({ id: 'a', leadId: 'lead', type: 'call', byMemberId: 'priya', at });

test('a visit is logged as a meeting, with its place', () => {
  expect(contactOfTick(task({ kind: 'visit', place: 'Baner' }), 'priya', [], NOW)).toEqual({
    type: 'meeting',
    summary: 'Site visit · Baner',
  });
});

test('a to-do is no contact', () => {
  expect(contactOfTick(task({ kind: 'todo' }), 'priya', [], NOW)).toBeNull();
});

test('a Manager who ticks an Agent’s call is not credited with it', () => {
  expect(contactOfTick(task({ kind: 'call' }), 'manoj', [], NOW)).toBeNull();
});

test('a call that was just logged is not logged again', () => {
  const activities = [callAt(NOW - 2 * MINUTE)];

  expect(contactOfTick(task({ kind: 'call' }), 'priya', activities, NOW)).toBeNull();
});

test('the morning’s call does not stand for the afternoon’s', () => {
  const activities = [callAt(NOW - 4 * HOUR)];

  expect(contactOfTick(task({ kind: 'call' }), 'priya', activities, NOW).type).toBe('call');
});
