import { useStore, type StoreApi, type UseBoundStore } from 'zustand';

/** Gives a store that was made outside React the shape of one made with `create`. */
export function bindStore<State>(store: StoreApi<State>): UseBoundStore<StoreApi<State>> {
  const useBound = (selector: (state: State) => unknown = (state) => state) =>
    useStore(store, selector);
  return Object.assign(useBound, store) as UseBoundStore<StoreApi<State>>;
}
