import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { device } from './src/adapters/device';
import { exportFiles } from './src/adapters/exportFiles';
import { haptics } from './src/adapters/haptics';
import { subscribeToInterruptions } from './src/adapters/interruptions';
import { systemUi } from './src/adapters/systemUi';
import { timing } from './src/adapters/timing';

const adapters = {
  storage: AsyncStorage,
  files: exportFiles,
  device,
  haptics,
  subscribeToInterruptions,
  systemUi,
  timing,
};

function PhoneApp() {
  return <App adapters={adapters} />;
}

preventAutoHideAsync();
registerRootComponent(PhoneApp);
