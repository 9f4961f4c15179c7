import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

// `Device.osName` is a build fingerprint on some Android devices.
const OS_NAME = Platform.select({ ios: 'iOS', android: 'Android' });

/** Omits `deviceName`, which can hold a person's name. */
export const device = {
  description: [Device.manufacturer, Device.modelName, OS_NAME, Device.osVersion]
    .filter(Boolean)
    .join(' '),
  appVersion: Constants.expoConfig.version,
};
