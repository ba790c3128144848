import { whoCanGet, whoCanWrite } from './world';

test('no phone reads or writes the proof of an address, not even its own', async () => {
  const documents = { '/proofs/owner': { email: 'owner@example.com', minAuthTime: 0 } };

  expect(await whoCanGet('/proofs/owner', documents)).toEqual([]);
  expect(await whoCanWrite(documents)).toEqual([]);
});
