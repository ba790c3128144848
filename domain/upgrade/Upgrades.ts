/** By collection, a function that gives a record the fields which an earlier format lacked. */
export type Upgrades = Partial<Record<string, (stored: never) => object>>;

/** The upgrade for fields whose value is the same on every older record. */
export function adding<T extends object>(defaults: Partial<T>) {
  const fields = Object.keys(defaults);
  return (stored: T): T =>
    fields.every(field => field in stored) ? stored : { ...defaults, ...stored };
}
