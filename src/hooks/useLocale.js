import { createContext, useContext } from 'react';

/** Holds one of `LOCALES`: `{ strings, format }`. */
export const LocaleContext = createContext(null);

export function useLocale() {
  return useContext(LocaleContext);
}
