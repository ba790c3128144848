/** The one place for a failure that no screen shows. */
export function reportError(error: unknown): void {
  console.warn(error);
}
