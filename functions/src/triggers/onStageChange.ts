import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import type { StageChange } from '../../../domain/model/timeline';
import type { Stage } from '../../../domain/model/workspace';
import { fromDocument } from '../../../domain/stored';
import { readOne } from '../core/records';
import { workspaceAround, type WorkspaceData } from '../core/workspaceData';
import { stopForMove } from '../sequences/moves';
import { inheritOptOut } from '../sequences/optOuts';
import type { Services } from '../services';
import { webhooksIn } from '../webhooks/collections';
import { applyEffects } from './applyEffects';
import { triggersIn } from './collections';
import { deliveryTo, effectOf, type Move } from './effects';

/** Everything that follows a lead entering a stage. The news can come late, twice or out of order. */
export async function onStageChange(services: Services, created: DocumentSnapshot): Promise<void> {
  const data = workspaceAround(created.ref);
  const change = fromDocument<StageChange>('stageChanges', created.id, created.data() ?? {});
  const now = services.clock();
  // The change's own `at` is by a phone's clock, and may be from days offline.
  const storedAt = created.createTime?.toMillis() ?? now;

  const isNewLead = change.fromStageId === null;
  if (isNewLead) await checkForOptOut(services, data, change.leadId);
  const [stage, triggers, webhooks] = await Promise.all([
    readOne(data.stages.doc(change.toStageId)),
    thoseMadeBy(storedAt, triggersIn(data).where('onStageId', '==', change.toStageId)),
    isNewLead ? thoseMadeBy(storedAt, webhooksIn(data).where('onNewLead', '==', true)) : [],
  ]);
  if (!stage) return;
  if (stage.kind !== 'open') await stopForMove(services, data, { ...change, storedAt }, stage.kind);
  // Deleting a stage moves its leads in nobody's name, and none of them has got any further.
  const isForced = !isNewLead && change.byMemberId === null;
  if (isForced || triggers.length + webhooks.length === 0) return;

  const move = await readMove(data, change, stage, now);
  if (!move) return;
  await applyEffects(services, move, [
    ...webhooks.map(webhook => deliveryTo(webhook, 'lead.created', move)),
    ...(await Promise.all(triggers.map(trigger => effectOf(trigger, move)))),
  ]);
}

async function checkForOptOut(services: Services, data: WorkspaceData, leadId: string) {
  const lead = await readOne(data.leads.doc(leadId));
  if (lead) await inheritOptOut(services, data, lead);
}

async function thoseMadeBy<T>(time: number, query: Query<T>): Promise<T[]> {
  const { docs } = await query.get();
  return docs.filter(each => each.createTime.toMillis() <= time).map(each => each.data());
}

/** Undefined if the lead has been deleted since. */
async function readMove(
  data: WorkspaceData,
  { id: changeId, leadId, fromStageId, at }: StageChange,
  stage: Stage,
  now: number,
): Promise<Move | undefined> {
  const [workspace, lead, previousStage] = await Promise.all([
    readOne(data.workspace),
    readOne(data.leads.doc(leadId)),
    fromStageId === null ? undefined : readOne(data.stages.doc(fromStageId)),
  ]);
  if (!workspace || lead?.deletedAt !== null) return undefined;
  const owner = await readOne(data.members.doc(lead.ownerId));
  return owner && { data, changeId, workspace, lead, owner, stage, previousStage, at, now };
}
