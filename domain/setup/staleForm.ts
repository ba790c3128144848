import { refuseSetup } from './refusal';

/**
 * Refuses a form if a colleague has changed its item since it opened. An item that
 * already is as the form has it passes, so that a save whose reply was lost can be sent again.
 */
export function checkFormIsFresh<T extends object>(
  fields: readonly (keyof T)[],
  { saved, opened, wanted }: { saved: T | undefined; opened?: T | null; wanted: T },
): void {
  const isSavedAs = (other: T) =>
    fields.every(field => JSON.stringify(saved?.[field]) === JSON.stringify(other[field]));
  if (opened && !isSavedAs(opened) && !isSavedAs(wanted)) throw refuseSetup('changedElsewhere');
}
