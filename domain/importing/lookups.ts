import type { Member } from '../model/member';
import type { Stage } from '../model/workspace';
import { sameText, tidyText } from '../readers/text';

export function findStage(text: string, stages: readonly Stage[]): Stage | null {
  return stages.find(stage => sameText(tidyText(stage.name), text)) ?? null;
}

/** By email or name. A name that two members share finds neither, so no lead goes to the wrong one. */
export function findOwner(text: string, owners: readonly Member[]): Member | null {
  const [owner = null, namesake] = owners.filter(
    ({ email, displayName }) => sameText(email, text) || sameText(displayName, text),
  );
  return namesake ? null : owner;
}
