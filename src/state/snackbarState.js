import { createStore } from 'zustand/vanilla';

/** The one transient `message`: `{ text, isError }`, or null. */
export function createSnackbarState() {
  return createStore((set) => ({
    message: null,
    showMessage: (text) => set({ message: { text, isError: false } }),
    showError: (text) => set({ message: { text, isError: true } }),
    hideMessage: () => set({ message: null }),
  }));
}
