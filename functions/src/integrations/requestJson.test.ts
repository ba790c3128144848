import { z } from 'zod';
import { requestJson } from './requestJson';

test.each([
  ['is cut off', '{"data": ['],
  ['has another shape', '{}'],
])('a reply that %s is a failure that the status can show', async (_, body) => {
  const reply = requestJson(
    `data:,${body}`,
    { timeout: 1000 },
    z.object({ data: z.array(z.string()) }),
    jest.fn(),
  );
  await expect(reply).rejects.toMatchObject({ problem: 'unreachable', status: undefined });
});
