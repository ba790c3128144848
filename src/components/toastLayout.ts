import { useSyncExternalStore } from 'react';

/** What the toast, the screen in front and the sheets tell each other, so that none covers another. */
const layout = {
  /** Zero while no toast shows. */
  toastHeight: 0,
  /** From the top of the app to the foot of the front screen's body. Null if it has no such body. */
  bodyEnd: null as number | null,
  isSheetOpen: false,
};
type Layout = typeof layout;

const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function changeToastLayout(changes: Partial<Layout>): void {
  Object.assign(layout, changes);
  listeners.forEach(listener => listener());
}

export function useToastLayout<Name extends keyof Layout>(name: Name): Layout[Name] {
  return useSyncExternalStore(subscribe, () => layout[name]);
}
