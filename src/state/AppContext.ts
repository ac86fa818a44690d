import { createContext, useContext } from 'react';

import type { Services } from '@/services/Services';

import type { AppStores } from './appStores';
import type { ToastState } from './toastStore';

export interface AppContextValue {
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Pass a store to zustand's `useStore` to subscribe, or call `getState()` for an action. */
export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useIsAndroid(): boolean {
  return useServices().platform === 'android';
}

export function useFontScale(): number {
  return useServices().useFontScale();
}

export function useShowToast(): ToastState['showToast'] {
  return useStores().toasts.getState().showToast;
}
