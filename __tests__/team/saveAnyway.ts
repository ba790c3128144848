import { randomUUID } from 'node:crypto';
import { BLANK_FIELDS } from '../../domain/leadFields/schema';

/** Gives `owner` a lead, Kiran Rao, and has `saver` save the same buyer as K. Rao. Gives both leads. */
export async function saveAnyway(team, { owner, saver }, values = {}) {
  const first = await team.addLead({ ownerId: owner.id, phone: '+919876543210' });
  const { lead: second } = await team.change(saver, 'createLead', {
    leadId: randomUUID(),
    fields: { ...BLANK_FIELDS, name: 'K. Rao', phone: first.phone },
    stageId: 'contact',
    ownerId: saver.id,
    recheck: { seenLeadIds: [], seenHidden: 1 },
    ...values,
  });
  return { first, second };
}
