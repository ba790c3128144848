import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { oversees } from '../../domain/access';
import { readAll, recordsIn } from '../../functions/src/core/records';
import { StorageFailure } from '../../src/store/partsStorage';
import { eventually } from '../support/eventually';
import { createTeam } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';
import { anyStep, changeFor, FAULTS } from './steps';

const STEPS = Number(process.env.FAULT_STEPS ?? 120);
const RUNS = Number(process.env.FAULT_RUNS ?? 2);
const SEED = Number(process.env.FAULT_SEED ?? 20270107);
const TIME_PER_RUN = 120_000 + STEPS * 500;

// A failure here may be a rare race, which a second try would hide.
jest.retryTimes(0);

/** Plays the steps, and returns the ops that the phones said were saved. */
async function play(steps, phones, members) {
  const saved = [];
  for (const step of steps) {
    const phone = phones[step.phoneNumber];
    await sleep(step.number % 20);
    if (FAULTS[step.name]) {
      await FAULTS[step.name](phone, step.number);
      continue;
    }
    const [op, payload] = changeFor(phone, step, members);
    try {
      saved.push({ id: await phone.save(op, payload), op, leadId: payload.leadId });
    } catch (error) {
      if (!(error instanceof StorageFailure)) throw error;
    }
  }
  return saved;
}

const idsOf = records => records.map(record => record.id).sort();

/** Each write raises a lead's revision, so an op applied twice would show there. */
async function expectEachOpAppliedOnceOrRefused(data, phones, saved) {
  const receipts = await Promise.all(
    phones.map(({ member }) => readAll(recordsIn(data.workspace, `members/${member.id}/receipts`))),
  );
  const refused = phones.flatMap(phone => phone.refused());
  expect(idsOf([...receipts.flat(), ...refused])).toEqual(idsOf(saved));
  expect(refused.filter(op => op.crashes > 0)).toEqual([]);

  const applied = new Set(idsOf(receipts.flat()));
  const onTimeline = new Set(
    idsOf([...(await readAll(data.activities)), ...(await readAll(data.stageChanges))]),
  );
  // A move or a reassignment that lost to another phone's has a receipt, but writes nothing.
  const writes = saved.filter(({ id, op }) =>
    (['moveLead', 'reassignLead'].includes(op) ? onTimeline : applied).has(id),
  );
  expect(writes.filter(({ id, op }) => op === 'logActivity' && !onTimeline.has(id))).toEqual([]);
  for (const lead of await readAll(data.leads)) {
    expect(writes.filter(({ leadId }) => leadId === lead.id)).toHaveLength(lead.revision);
  }
}

async function expectPhoneToMatchServer(data, phone) {
  const visible = (await readAll(data.leads)).filter(
    lead => lead.deletedAt === null && oversees(phone.member, lead.ownerId),
  );
  const byId = leads => Object.fromEntries(leads.map(lead => [lead.id, lead]));
  await eventually(() => expect(byId(phone.leads())).toEqual(byId(visible)));

  await phone.quit();
  const storedIds = [...phone.storage.values].flatMap(([key, value]) => {
    const [, , folder, name] = key.split('/');
    return { leads: Object.keys(JSON.parse(value)), timelines: [name] }[folder] ?? [];
  });
  expect([...new Set(storedIds)].sort()).toEqual(idsOf(visible));
}

test(
  'under faults, every saved op is applied once or shown as refused, and each phone ends up with exactly its leads',
  async () => {
    // The app logs the storage failures that the steps cause.
    jest.spyOn(console, 'warn').mockImplementation();
    let opCount = 0;

    const property = fc.asyncProperty(
      fc.array(anyStep, { minLength: STEPS, maxLength: STEPS }),
      async steps => {
        const { data, admin, manager, agent, otherAgent } = await createTeam();
        const phones = await Promise.all([admin, manager, agent].map(syncedPhone));
        await Promise.all(phones.map(phone => phone.restart()));

        const saved = await play(steps, phones, [admin, manager, agent, agent, otherAgent]);
        await Promise.all(phones.map(FAULTS.recover));
        await Promise.all(phones.map(phone => phone.synced(TIME_PER_RUN)));

        await expectEachOpAppliedOnceOrRefused(data, phones, saved);
        for (const phone of phones) await expectPhoneToMatchServer(data, phone);
        opCount += saved.length;
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true, unbiased: true });

    process.stdout.write(`${opCount} saved ops were checked.\n`);
  },
  RUNS * TIME_PER_RUN,
);
