import type { Lead } from '../model/lead';
import { firstOpenStage, type Stage } from '../model/workspace';

export interface BoardColumn {
  stage: Stage;
  leads: Lead[];
  value: number;
}

/** A column for each stage. A lead whose stage the phone does not know goes in the first open one. */
export function boardOf(leads: readonly Lead[], stages: readonly Stage[]): BoardColumn[] {
  const columns = stages.map((stage): BoardColumn => ({ stage, leads: [], value: 0 }));
  const byStageId = new Map(columns.map(column => [column.stage.id, column]));
  const fallback = byStageId.get(firstOpenStage(stages).id);
  for (const lead of leads) {
    const column = byStageId.get(lead.stageId) ?? fallback;
    if (!column) continue;
    column.leads.push(lead);
    column.value += lead.dealValue ?? 0;
  }
  return columns;
}
