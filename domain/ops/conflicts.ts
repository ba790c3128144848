export type FieldValue = string | number | boolean | string[] | null;

/** A field that was also changed elsewhere. `theirs` stands, and `mine` does not. */
export interface Conflict {
  /** A lead's, an entry's or a task's field, or `custom.<id>`. */
  field: string;
  mine: FieldValue;
  theirs: FieldValue;
  /** Set if the op applied after all. `mine` is then what the member's other phone had set. */
  isOverOtherPhone?: true;
}

/** One field's old value and its new one. */
export interface Setting {
  field: string;
  from: FieldValue;
  to: FieldValue;
}

/** A value that an op's author gave a field after the copy on which the op was made. */
export interface OwnValue {
  field: string;
  value: FieldValue;
  isFromOtherPhone: boolean;
  /** Whether they gave it after they made the op. */
  isLater: boolean;
}

type Values = Partial<Record<string, FieldValue>>;
type ValuesLike<T> = NoInfer<{ [Field in keyof T]?: FieldValue }>;

export function isSameValue(a: FieldValue | undefined, b: FieldValue | undefined): boolean {
  return JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

/** The fields that an op did not get to set. */
export function overruledFields({ conflicts = [] }: { conflicts?: Conflict[] }): string[] {
  return conflicts.filter(conflict => !conflict.isOverOtherPhone).map(({ field }) => field);
}

export function wasSetLater(field: string, ownValues: readonly OwnValue[] = []): boolean {
  return ownValues.some(own => own.field === field && own.isLater);
}

interface Verdict {
  conflicts: Conflict[];
  settings: Setting[];
}

/**
 * Decides an edit of one field, which now holds `held`. The edit applies if that is
 * its old value or the last that its author gave it, unless the author has set the field again since.
 */
export function reconcileField(
  held: FieldValue,
  { field, from, to }: Setting,
  ownValues: readonly OwnValue[] = [],
): Verdict & { isChange: boolean } {
  const settings = [{ field, from: held, to }];
  if (isSameValue(held, to)) return { isChange: false, conflicts: [], settings };

  const own = ownValues.filter(each => each.field === field);
  const isOwn = own.length > 0 && isSameValue(own.at(-1)?.value, held);
  const isColleagues = !isOwn && !isSameValue(held, from);
  if (isColleagues || wasSetLater(field, own))
    return { isChange: false, conflicts: [{ field, mine: to, theirs: held }], settings: [] };

  const isOverOtherPhone = own.some(each => each.isFromOtherPhone && isSameValue(each.value, held));
  const conflicts = isOverOtherPhone ? [{ field, mine: held, theirs: to, isOverOtherPhone }] : [];
  return { isChange: true, conflicts, settings };
}

/** The same for each field of an edit. `prefix` goes before their names. */
export function reconcile<T extends Values>(
  current: ValuesLike<T>,
  { before, after }: { before: ValuesLike<T>; after: T },
  ownValues?: readonly OwnValue[],
  prefix = '',
): Verdict & { accepted: Partial<T> } {
  const accepted: Partial<T> = {};
  const conflicts: Conflict[] = [];
  const settings: Setting[] = [];
  for (const name in after) {
    const wanted = { field: prefix + name, from: before[name] ?? null, to: after[name] ?? null };
    const verdict = reconcileField(current[name] ?? null, wanted, ownValues);
    if (verdict.isChange) accepted[name] = after[name];
    conflicts.push(...verdict.conflicts);
    settings.push(...verdict.settings);
  }
  return { accepted, conflicts, settings };
}
