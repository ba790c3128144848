import { createContext, useContext } from 'react';

/** A context that has no default, and the hook that reads it. */
export function createRequiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useRequired(): T {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} is not provided here`);
    return value;
  }
  return [Context, useRequired] as const;
}
