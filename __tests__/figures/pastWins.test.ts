import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { changeLeads } from '../../domain/bulk/calls';
import { deactivateMember } from '../../domain/members/calls';
import { STAGE_KINDS } from '../../domain/model/workspace';
import { Refusal } from '../../domain/refusal';
import { readLeaderboard } from '../../domain/reports/calls';
import { deleteStage, restoreLead, saveStage } from '../../domain/setup/calls';
import { readAll } from '../../functions/src/core/records';
import { upgradeLead } from '../../functions/src/upgrade/upgradeLead';
import { createFormatOneTeam } from '../support/formatOne';
import { at } from '../support/samples';
import { callAs } from '../support/server';

const NOVEMBER = { from: at('2026-11-01 00:00'), until: at('2026-12-01 00:00') };

/** Each takes the team, and a lead, a member, two stages and a kind that were picked for it. */
const STEPS = {
  reassign: ({ admin, change }, { lead, member }) =>
    change(admin, 'reassignLead', {
      leadId: lead.id,
      fromOwnerId: lead.ownerId,
      toOwnerId: member.id,
    }),

  reassignInBulk: ({ admin }, { lead, member }) =>
    callAs(admin, changeLeads, {
      runId: randomUUID(),
      index: 0,
      isLast: true,
      action: { kind: 'reassign', ownerId: member.id },
      leads: [lead],
    }),

  handOver: ({ admin }, { lead, member }) =>
    callAs(admin, deactivateMember, { memberId: lead.ownerId, heirIds: [member.id] }),

  switchStage: ({ admin }, { stage, kind }) => callAs(admin, saveStage, { ...stage, kind }),

  deleteStage: ({ admin }, { lead, stage }) =>
    callAs(admin, deleteStage, { id: lead.stageId, toStageId: stage.id }),

  async moveAndUndo({ admin, change }, { lead: { id: leadId, stageId }, stage }) {
    const move = { leadId, fromStageId: stageId, toStageId: stage.id };
    const { stageChange } = await change(admin, 'moveLead', move);
    if (stageChange)
      await change(admin, 'undoMove', {
        leadId,
        stageChangeId: stageChange.id,
        toStageId: stageId,
      });
  },

  async deleteAndRestore({ admin, change }, { lead: { id: leadId } }) {
    await change(admin, 'deleteLead', { leadId });
    await callAs(admin, restoreLead, { leadId });
  },
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  leadId: fc.constantFrom('won', 'wonWithLaterCall', 'rohans', 'open'),
  role: fc.constantFrom('admin', 'manager', 'agent', 'otherAgent'),
  stagePlace: fc.nat(5),
  kind: fc.constantFrom(...STAGE_KINDS),
});

async function take(team, { name, leadId, role, stagePlace, kind }) {
  const stages = await readAll(team.data.stages);
  const lead = await team.readLead(leadId);
  const stage = stages[stagePlace % stages.length];
  try {
    await STEPS[name](team, { lead, member: team[role], stage, kind });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

test('no reassignment, handover, stage edit or undone move changes an earlier month’s wins', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 12, maxLength: 12 }),
    async steps => {
      // Priya's three wins were stored by 1.0, and Rohan's by this release.
      const team = await createFormatOneTeam();
      await callAs(team.admin, saveStage, { id: 'paid', name: 'Paid', kind: 'won' });
      const rohans = { id: 'rohans', ownerId: team.otherAgent.id, dealValue: 7000 };
      await team.addLead({ ...rohans, stageId: 'won', wonAt: at('2026-11-30 23:50') });

      for (const step of steps) await take(team, step);
      // 1.0 had already moved this win to Rohan. The job gives it back, however late it comes.
      await upgradeLead(team.data, 'wonThenReassigned');

      const rows = await callAs(team.admin, readLeaderboard, NOVEMBER);
      expect(rows.filter(row => row.won > 0)).toMatchObject([
        { name: 'Priya Nair', won: 3, wonValue: 1_400_000 },
        { name: 'Rohan Shetty', won: 1, wonValue: 7000 },
      ]);
    },
  );

  await fc.assert(property, { seed: 11, numRuns: 8, endOnFailure: true });
});
