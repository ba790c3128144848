import { GrpcStatus } from 'firebase-admin/firestore';
import { failureOf } from '../../../src/api/failure';
import { answerCall } from './answerCall';

test.each([
  ['a database that is away', { code: GrpcStatus.UNAVAILABLE }, 'unreachable'],
  ['a database that does not answer', { code: GrpcStatus.DEADLINE_EXCEEDED }, 'unreachable'],
  ['a fault in a handler', new TypeError('Not a function'), 'crashed'],
])('the phone takes %s for what it is', async (_, error, kind) => {
  const handler = { name: 'call', run: () => Promise.reject(error) };
  const request = { data: { name: 'call', input: null }, rawRequest: {} };

  expect(await answerCall({}, [handler], request).catch(failureOf)).toEqual({ kind });
});
