import { createAction, type Action } from '@reduxjs/toolkit';

/** Small things that screens keep for this member on this phone, by name. The server never sees them. */
export type KeptState = Readonly<Record<string, unknown>>;

const valueKept = createAction<{ name: string; value: unknown }>('kept/set');

export function keptReducer(state: KeptState = {}, action: Action): KeptState {
  return valueKept.match(action)
    ? { ...state, [action.payload.name]: action.payload.value }
    : state;
}

/** Declares one of them. Its value must survive JSON. */
export function keptValue<T>(name: string, initial: T) {
  return {
    select: ({ kept }: { kept: KeptState }) => (kept[name] ?? initial) as T,
    set: (value: T) => valueKept({ name, value }),
  };
}
