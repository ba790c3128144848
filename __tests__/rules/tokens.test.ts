import { whoCanGet, whoCanWrite } from './world';

test.each(['/tokens/one', 'recentPosts/one'])('no phone reads or writes %s', async path => {
  const documents = { [path]: { workspaceId: 'ours' } };
  expect(await whoCanGet(path, documents)).toEqual([]);
  expect(await whoCanWrite(documents)).toEqual([]);
  expect(await whoCanWrite({ [path]: null }, documents)).toEqual([]);
});
