import { asNote, describeFields } from '../../../domain/leadFields/describe';
import type { LeadFields } from '../../../domain/leadFields/schema';
import type { Lead } from '../../../domain/model/lead';
import type { Language } from '../../../domain/model/member';
import { formatDay } from '../../../domain/wording/format';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import { wallClockIn } from '../core/timeZones';
import { readWorkspace } from '../core/workspaceData';

const LABELS: Record<Language, { stage: string; owner: string }> = {
  en: { stage: 'Stage', owner: 'Owner' },
  hi: { stage: 'चरण', owner: 'ज़िम्मेदार' },
};

/** Names the lead that was merged away, with whatever it held that the kept lead does not. */
export async function describeMerged(
  { data, member: { language, timeZone } }: Caller,
  kept: Lead,
  other: Lead,
  differing: Partial<LeadFields>,
): Promise<string> {
  const [workspace, stage, owner] = await Promise.all([
    readWorkspace(data),
    other.stageId === kept.stageId ? undefined : readOne(data.stages.doc(other.stageId)),
    other.ownerId === kept.ownerId ? undefined : readOne(data.members.doc(other.ownerId)),
  ]);
  const lines = describeFields({ ...differing, name: other.name }, workspace, language, at => {
    const { day, time } = wallClockIn(timeZone, at);
    return `${formatDay(day, language)}, ${time}`;
  });
  if (stage) lines.push({ label: LABELS[language].stage, value: stage.name });
  if (owner) lines.push({ label: LABELS[language].owner, value: owner.displayName });
  return asNote(lines);
}
