import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const systemUi = {
  hideSplash: hide,

  /** Makes the keyboard, the Picker's dialog and the root view follow the app's theme. */
  applyTheme({ appearance, backgroundColor }) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    setBackgroundColorAsync(backgroundColor);
  },
};
