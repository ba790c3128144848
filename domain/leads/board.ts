import type { Lead } from '../model/lead';
import { firstOpenStage, type Stage } from '../model/workspace';
import { excluding, including } from './recency';
import { remembering } from './remembering';

export interface BoardColumn {
  stage: Stage;
  leads: readonly Lead[];
  value: number;
}

/** A column for each stage. A lead whose stage the phone does not know goes in the first open one. */
export function boardOf(leads: readonly Lead[], stages: readonly Stage[]): BoardColumn[] {
  const columns = stages.map(stage => ({ stage, leads: [] as Lead[], value: 0 }));
  const byStageId = new Map(columns.map(column => [column.stage.id, column]));
  const fallback = byStageId.get(firstOpenStage(stages).id);
  leads.forEach(lead => {
    const column = byStageId.get(lead.stageId) ?? fallback;
    if (!column) return;
    column.leads.push(lead);
    column.value += lead.dealValue ?? 0;
  });
  return columns.map(column => ({ ...column, value: toThePaisa(column.value) }));
}

/** Gives what `boardOf` would for leads that are newest first. A column that no change touched stays the same object. */
export function rememberingBoard(stages: readonly Stage[]) {
  return remembering(
    leads => boardOf(leads, stages),
    (columns, changes) => {
      const leaving = boardOf(changes.leaving, stages);
      const arriving = boardOf(changes.arriving, stages);
      return columns.map((column, index) => {
        const [left, came] = [leaving[index], arriving[index]];
        if (!left || !came || left.leads.length + came.leads.length === 0) return column;
        return {
          stage: column.stage,
          leads: including(excluding(column.leads, left.leads), came.leads),
          value: toThePaisa(column.value - left.value + came.value),
        };
      });
    },
  );
}

/** So that adding and taking away leaves no remainder. */
function toThePaisa(amount: number): number {
  return Math.abs(Math.round(amount * 100)) / 100;
}
