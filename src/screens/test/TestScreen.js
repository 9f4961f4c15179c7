import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { PracticeResult } from './components/PracticeResult';
import { StopConfirmation } from './components/StopConfirmation';
import { TrialRun } from './components/TrialRun';
import { useTestSession } from './hooks/useTestSession';
import { DARK_PALETTE, TEST_COLORS } from '../../constants/palette';
import { SCREEN_NAMES } from '../../constants/screenNames';
import { PRACTICE_DURATION_SEC } from '../../domain/protocols';
import { PaletteContext } from '../../hooks/usePalette';

const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

export function TestScreen({ navigation, route }) {
  const { config, isPractice } = route.params;
  const { listeners, endedRun, showResults, discardSession } = useTestSession(route.params);
  useKeepAwake(undefined, KEEP_AWAKE_OPTIONS);

  return (
    <PaletteContext value={DARK_PALETTE}>
      <StatusBar hidden />
      <NavigationBar hidden />
      <View style={styles.screen}>
        {!endedRun && (
          <TrialRun
            config={isPractice ? { ...config, durationSec: PRACTICE_DURATION_SEC } : config}
            isPractice={isPractice}
            listeners={listeners}
          />
        )}
        {endedRun && !isPractice && (
          <StopConfirmation run={endedRun} onSave={showResults} onDiscard={discardSession} />
        )}
        {endedRun && isPractice && (
          <PracticeResult
            config={config}
            run={endedRun}
            onStartTest={() =>
              navigation.replace(SCREEN_NAMES.test, { ...route.params, isPractice: false })
            }
            onClose={navigation.goBack}
          />
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: TEST_COLORS.background },
});
