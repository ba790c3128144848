import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { StorageFailure } from '../../src/store/partsStorage';
import { createTeam } from '../support/server';
import { syncedPhone } from '../support/SyncPhone';
import { changeFor } from './changes';
import {
  expectCredibleTimes,
  expectLastWordsToStand,
  expectNothingDoubled,
  expectNothingLeaked,
  expectNothingLost,
  readEnding,
} from './promises';
import { anyStep, FAULTS } from './steps';

const STEPS = Number(process.env.FAULT_STEPS ?? 150);
const RUNS = Number(process.env.FAULT_RUNS ?? 2);
/** How many changes a member makes in one step. */
const BURST = Number(process.env.FAULT_BURST ?? 1);
const SEED = Number(process.env.FAULT_SEED ?? 20270107);
const TIME_PER_RUN = 120_000 + STEPS * BURST * 500;

function asBurst(step) {
  return Array.from({ length: FAULTS[step.name] ? 1 : BURST }, (_, index) => ({
    ...step,
    number: step.number + index,
    leadNumber: step.leadNumber + index,
  }));
}

/** Plays the steps, and returns the ops that the phones said were saved. */
async function play(steps, team) {
  const { phones, admin, manager, agent, otherAgent } = team;
  const saved = [];
  for (const step of steps.flatMap(asBurst)) {
    const phone = phones[step.phoneNumber];
    await sleep(step.number % 20);
    if (FAULTS[step.name]) {
      await FAULTS[step.name](phone, step.number, team);
      continue;
    }
    const { op, payload } = changeFor(phone, step, [admin, manager, agent, agent, otherAgent]);
    try {
      const saving = phone.save(op, payload);
      const { createdAt } = phone.waiting().at(-1);
      const author = { phone: step.phoneNumber, memberId: phone.member.id };
      saved.push({ id: await saving, op, payload, createdAt, savedAt: Date.now(), ...author });
    } catch (error) {
      if (!(error instanceof StorageFailure)) throw error;
    }
  }
  return saved;
}

test(
  'under faults nothing is lost, doubled or leaked, and a member’s last word stands',
  async () => {
    // The app logs the storage failures and the denials that the steps cause.
    jest.spyOn(console, 'warn').mockImplementation();

    const property = fc.asyncProperty(
      fc.array(anyStep, { minLength: STEPS, maxLength: STEPS }),
      async steps => {
        const team = await createTeam();
        const { admin, manager, agent } = team;
        const phones = await Promise.all([admin, manager, agent, agent].map(syncedPhone));
        await Promise.all(phones.map(phone => phone.restart()));

        const saved = await play(steps, { ...team, phones });
        await Promise.all(phones.map(FAULTS.catchUp));

        const ending = await readEnding({ ...team, phones }, saved);
        expectNothingLost(ending);
        expectNothingDoubled(ending);
        expectCredibleTimes(ending);
        const lastWords = expectLastWordsToStand(ending);
        await expectNothingLeaked(ending);
        process.stdout.write(
          `${saved.length} ops were saved: ${ending.receipts.size} applied and ${ending.refused.size} refused. Of last words, ${lastWords.join(', ')}.\n`,
        );
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true, unbiased: true });
  },
  RUNS * TIME_PER_RUN,
);
