/** The values that an op sets, by field. */
export function valuesSetBy({ op, payload }) {
  const { custom, ...standard } = payload.after ?? {};
  return (
    {
      editLead: { ...standard, ...custom },
      moveLead: { stageId: payload.toStageId },
      undoMove: { stageId: payload.toStageId },
      reassignLead: { ownerId: payload.toOwnerId },
      correctWonDate: { wonAt: payload.wonAt },
      markOccasion: { doneOccasions: payload.day },
      editActivity: { [payload.activityId]: payload.summary },
      editTask: { [`done ${payload.taskId}`]: true },
      reassignTask: { [`assignee ${payload.taskId}`]: payload.toAssigneeId },
    }[op] ?? {}
  );
}

const CHECKED_OPS = ['editLead', 'moveLead', 'undoMove', 'reassignLead'];

/** For each field of a lead that only one member set, their ops in the order in which they made them. */
export function ownHistoriesOf({ saved, stages, refused }) {
  const histories = new Map();
  for (const op of saved.filter(each => CHECKED_OPS.includes(each.op))) {
    for (const [field, value] of Object.entries(valuesSetBy(op))) {
      const key = `${op.payload.leadId}/${field}`;
      histories.set(key, [...(histories.get(key) ?? []), { ...op, field, value }]);
    }
  }

  const isToGoneStage = op => op.field === 'stageId' && !stages.has(op.value);
  return [...histories.values()].filter(history => {
    const last = history.at(-1);
    // A move into or out of a stage that is gone cannot be undone, and the member is told so.
    const hasVoidUndo = history.some(({ op }) => op === 'undoMove') && history.some(isToGoneStage);
    const canStand = !refused.has(last.id) && !isToGoneStage(last) && !hasVoidUndo;
    return canStand && history.every(op => op.memberId === last.memberId);
  });
}

/** What became of the last word in such a history. On one phone it must stand. */
export function fateOf(history, { leads, stages, receipts }) {
  const last = history.at(-1);
  const lead = leads.get(last.payload.leadId);
  const value = lead[last.field] ?? lead.custom[last.field];
  if (history.every(op => op.phone === last.phone))
    return value === last.value ? 'stood' : 'broken';

  // A move that was undone never happened, so the other phone's is then the last.
  const undoneIds = history.map(({ payload }) => payload.stageChangeId);
  const word =
    history.findLast(({ id, op }) => op !== 'undoMove' && !undoneIds.includes(id)) ?? last;
  if (value === last.value || value === word.value) return 'stood across two phones';

  // Otherwise a note must show the word, and one of two reasons must hold.
  const notes = history.flatMap(({ id }) => receipts.get(id)?.conflicts ?? []);
  const told = notes.filter(({ field, mine }) => field.endsWith(word.field) && mine === word.value);
  if (
    told.some(
      ({ theirs, isOverOtherPhone }) => stages.get(theirs)?.kind === 'won' && !isOverOtherPhone,
    )
  )
    return 'gave way to an unseen win';
  return told.length > 0 && isMisdated(word, history) ? 'gave way to a wrong clock' : 'broken';
}

/** Whether a clock that was changed since its phone's last sync hides that this op came last. */
function isMisdated(word, history) {
  const earlier = history.slice(0, history.indexOf(word));
  const seemsOlder = earlier.some(op => op.phone !== word.phone && op.createdAt >= word.createdAt);
  return seemsOlder || word.createdAt > word.savedAt;
}
