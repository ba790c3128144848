import { isSameValue } from './conflicts';
import { opSchema, type Op, type OpNamed } from './op';
import type { Receipt } from './outcome';

/**
 * The Undo of an edit, going by that edit's receipt. It leaves alone what the edit never set.
 * Where the edit met a value that its phone had not seen, it puts that value back.
 */
export function trueUndo(op: OpNamed<'editLead' | 'editTask'>, undone: Receipt | undefined): Op {
  const settings = undone?.word?.settings ?? [];
  const conflicts = undone?.conflicts ?? [];

  function restored(values: object, prefix = '') {
    const result: Record<string, unknown> = {};
    for (const [name, shown] of Object.entries(values)) {
      const setting = settings.find(({ field }) => field === prefix + name);
      if (!setting) continue;
      const wasSetAlready = isSameValue(setting.from, setting.to);
      const wasOverOtherPhone = conflicts.some(({ field }) => field === setting.field);
      result[name] = wasSetAlready || wasOverOtherPhone ? setting.from : shown;
    }
    return result;
  }

  const after = restored(op.payload.after);
  if (op.op === 'editLead') after.custom = restored(op.payload.after.custom ?? {}, 'custom.');
  // A phone writes its own receipts, so their values are checked like any other that it sends.
  return opSchema.parse({ ...op, payload: { ...op.payload, after } });
}
