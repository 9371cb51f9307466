/** A value outside React, in the shape that `useSyncExternalStore` reads. */
export interface Store<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<State>(
  initialState: State,
): Store<State> & { setState: (state: State) => void } {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState: (nextState) => {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
