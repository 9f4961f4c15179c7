import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds the result of `createRuntime`. */
export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useSessions(selector) {
  return useStore(useRuntime().sessions, selector);
}

export function useSettings(selector) {
  return useStore(useRuntime().settings, selector);
}

export function useSnackbar(selector) {
  return useStore(useRuntime().snackbar, selector);
}
