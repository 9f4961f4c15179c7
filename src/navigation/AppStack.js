import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_NAMES } from '../constants/screenNames';
import { useLocale } from '../hooks/useLocale';
import { usePalette } from '../hooks/usePalette';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PreTestScreen } from '../screens/preTest/PreTestScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { SessionDetailScreen } from '../screens/sessionDetail/SessionDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TestScreen } from '../screens/test/TestScreen';
import { TrendsScreen } from '../screens/trends/TrendsScreen';

const Stack = createStackNavigator();

const NO_ANIMATION = { animation: 'none' };
const TEST_OPTIONS = { ...NO_ANIMATION, gestureEnabled: false };

// A detached History has no size, and its FlashList would lose the scroll position.
const SESSION_DETAIL_OPTIONS = { detachPreviousScreen: false };

export function AppStack() {
  const palette = usePalette();
  const { strings } = useLocale();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      theme={palette.isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ formatter: () => strings.common.appName }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1, backgroundColor: palette.background },
          ...(isMotionReduced && NO_ANIMATION),
        }}
      >
        <Stack.Screen name={SCREEN_NAMES.home} component={HomeScreen} />
        <Stack.Screen name={SCREEN_NAMES.preTest} component={PreTestScreen} />
        <Stack.Screen name={SCREEN_NAMES.test} component={TestScreen} options={TEST_OPTIONS} />
        <Stack.Screen name={SCREEN_NAMES.results} component={ResultsScreen} />
        <Stack.Screen name={SCREEN_NAMES.history} component={HistoryScreen} />
        <Stack.Screen
          name={SCREEN_NAMES.sessionDetail}
          component={SessionDetailScreen}
          options={SESSION_DETAIL_OPTIONS}
        />
        <Stack.Screen name={SCREEN_NAMES.trends} component={TrendsScreen} />
        <Stack.Screen name={SCREEN_NAMES.settings} component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
