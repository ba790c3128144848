import fc from 'fast-check';
import { aLead, stage } from '../../__tests__/support/samples';
import { applyOp } from './applyOp';
import { ownValuesFor, revisionSeenBy, withWord } from './words';

const STAGE_IDS = ['contact', 'demo', 'lost'];
const CITIES = [null, 'Pune', 'Thane'];

function apply(op, lead, ownValues) {
  return applyOp(op, 'priya', { lead, stage: stage(op.payload.toStageId), ownValues });
}

/** One member's phones edit one lead, and send and download when the steps say. */
function play(steps) {
  let lead = aLead();
  let now = lead.createdAt;
  const receipts = [];
  const lastWords = {};
  const phones = ['a', 'b', 'c'].map(phoneId => ({ phoneId, copy: lead, queue: [] }));

  function save({ phoneId, copy, queue }, op, payloadFor) {
    const shown = queue.reduce((held, waiting) => apply(waiting, held).lead ?? held, copy);
    const change = { op, payload: { leadId: lead.id, ...payloadFor(shown) } };
    const seenRevision = revisionSeenBy(change, copy.revision, queue);
    queue.push({ ...change, id: `op-${now}`, createdAt: now, phoneId, seenRevision });
  }

  const acts = {
    move(phone, choice) {
      const toStageId = (lastWords.stageId = STAGE_IDS[choice]);
      save(phone, 'moveLead', shown => ({ fromStageId: shown.stageId, toStageId }));
    },
    edit(phone, choice) {
      const city = (lastWords.city = CITIES[choice]);
      save(phone, 'editLead', shown => ({ before: { city: shown.city }, after: { city } }));
    },
    send({ queue }) {
      const op = queue.shift();
      if (!op) return;
      const unseen = receipts.filter(receipt => receipt.word.revision > op.seenRevision);
      const decided = apply(op, lead, ownValuesFor(op, unseen, now));
      const { outcome, word } = withWord(op, { lead }, decided);
      lead = outcome.lead ?? lead;
      if (word) receipts.push({ id: op.id, word, updatedAt: now });
    },
    download(phone) {
      phone.copy = lead;
    },
  };

  for (const { act, phone, choice } of steps) {
    now++;
    acts[act](phones[phone], choice);
  }
  for (const phone of phones) while (phone.queue.length > 0) acts.send(phone);
  return { lead, lastWords };
}

const anyStep = fc.record({
  act: fc.constantFrom('move', 'edit', 'send', 'download'),
  phone: fc.nat(2),
  choice: fc.nat(2),
});

test('in whatever order a member’s phones reach the server, their last edit of each field stands', () => {
  const property = fc.property(fc.array(anyStep, { maxLength: 40, size: 'max' }), steps => {
    const { lead, lastWords } = play(steps);

    expect(lead).toMatchObject(lastWords);
  });
  fc.assert(property, { seed: 20270108, numRuns: 2000 });
});
