import { createStore, useStore, type StoreApi } from 'zustand';

import type { AppServices } from '../services/appServices';
import { memoizeByServices } from '../services/memoizeByServices';
import { useServices } from '../services/ServicesContext';

interface StoreAccessors<State> {
  getStore: (services: AppServices) => StoreApi<State>;
  useSelector: <Selection>(select: (state: State) => Selection) => Selection;
}

/** Declares a zustand store that lives as long as the running app. */
export function defineStore<State>(initialState: State): StoreAccessors<State> {
  const getStore = memoizeByServices(() => createStore<State>(() => initialState));
  return {
    getStore,
    useSelector: function useSelector(select) {
      return useStore(getStore(useServices()), select);
    },
  };
}
