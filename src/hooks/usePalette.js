import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT_PALETTE } from '../constants/palette';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette() {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the styles of `defineStyles(palette)`, built once per palette. */
export function createStyleHook(defineStyles) {
  const getStyles = memoize((palette) => StyleSheet.create(defineStyles(palette)));
  return function useStyles() {
    return getStyles(usePalette());
  };
}
