export type FieldValue = string | number | boolean | string[] | null;

/** A field that was changed elsewhere first. The server's value, `theirs`, stands. */
export interface Conflict {
  /** A lead's or a task's field, or `custom.<id>`. */
  field: string;
  mine: FieldValue;
  theirs: FieldValue;
}

type Values = Partial<Record<string, FieldValue>>;

export function isSameValue(a: FieldValue | undefined, b: FieldValue | undefined): boolean {
  return JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

/** Splits an edit into the fields that still hold their old value, which apply, and the rest. */
export function reconcile<T extends Values>(
  current: { [F in keyof T]?: FieldValue },
  before: T,
  after: T,
) {
  const accepted: Partial<T> = {};
  const conflicts: Conflict[] = [];
  for (const field in after) {
    const mine = after[field];
    const theirs = current[field];
    if (isSameValue(theirs, before[field])) accepted[field] = mine;
    else if (!isSameValue(theirs, mine))
      conflicts.push({ field, mine: mine ?? null, theirs: theirs ?? null });
  }
  return { accepted, conflicts };
}
