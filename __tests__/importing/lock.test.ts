import { waitForImportOf, withImportLock } from '../../functions/src/importing/importLock';
import { createWorkspace, services } from '../support/server';

const ASHA = { phone: '+919876500101', secondPhone: null, email: null };
const KIRAN = { ...ASHA, phone: '+919876500102' };

let data;
beforeEach(async () => {
  ({ data } = await createWorkspace());
});

async function guardedBatch() {
  const batch = data.db.batch();
  (await waitForImportOf(data, [ASHA], Date.now())).guard(batch);
  return batch;
}

test('an enquiry’s commit goes through when no import has begun', async () => {
  await expect((await guardedBatch()).commit()).resolves.toHaveLength(1);
});

test('an enquiry’s commit fails if an import began since it looked', async () => {
  const batch = await guardedBatch();

  await expect(withImportLock(services, data, () => batch.commit())).rejects.toThrow(/EXISTS/);
});

test('an enquiry does not wait for an import of other people', async () => {
  const whileHeld = withImportLock(services, data, async lock => {
    await lock.claim([KIRAN]);
    return (await guardedBatch()).commit();
  });

  await expect(whileHeld).resolves.toEqual([]);
});
