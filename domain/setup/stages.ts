import { suitsStage } from '../leads/standing';
import { upserted } from '../lists';
import type { Lead } from '../model/lead';
import type { Stage } from '../model/workspace';
import { sameText } from '../readers/text';
import { refuse } from '../refusal';
import { SETUP_LIMITS } from './limits';
import { movedTo } from './ordering';
import { refuseSetup } from './refusal';

/** A stage whose order is its place in a list. */
export type StageDraft = Omit<Stage, 'order'>;

/** The pipeline with a stage added or changed. A new open stage joins after the last open one. */
export function withStage(stages: readonly StageDraft[], stage: StageDraft): StageDraft[] {
  if (stages.some(each => each.id !== stage.id && sameText(each.name, stage.name)))
    throw refuseSetup('nameTaken');
  const saved = upserted(stages, [stage]);
  if (!saved.some(isOpen)) throw refuseSetup('lastOpenStage');
  if (saved.length > SETUP_LIMITS.stages)
    throw refuseSetup('tooManyStages', { max: SETUP_LIMITS.stages });

  const isNew = saved.length > stages.length;
  const afterLastOpen = stages.map(isOpen).lastIndexOf(true) + 1;
  return isNew && isOpen(stage) ? movedTo(saved, stage.id, afterLastOpen) : saved;
}

/** What deleting a stage leaves, and the stage that takes its leads. */
export function planDeletion(stages: readonly Stage[], id: string, toStageId: string) {
  const remaining = stages.filter(stage => stage.id !== id);
  const destination = remaining.find(stage => stage.id === toStageId);
  if (!destination) throw refuse('stageGone');
  if (!remaining.some(isOpen)) throw refuseSetup('lastOpenStage');
  return { deleted: stages.find(stage => stage.id === id), remaining, destination };
}

/** Whether a lead is in this stage, and is won, lost or open as the stage is. */
export function isSettledIn(lead: Lead, stage: Stage): boolean {
  return lead.stageId === stage.id && suitsStage(lead, stage);
}

function isOpen(stage: StageDraft): boolean {
  return stage.kind === 'open';
}
