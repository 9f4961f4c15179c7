import { act, screen } from '@testing-library/react-native';

import { HomeScreen } from '../../src/screens/home/HomeScreen';

/** Dispatches the GO_BACK action that the navigation container sends for Android's Back. */
export async function pressBack(app) {
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  await act(async () => navigation.goBack());
  await app.settle();
}
