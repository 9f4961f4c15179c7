const { version } = require('./package.json');

const APPLICATION_ID = 'app.wakemark.pvt';

module.exports = {
  name: 'Wakemark',
  slug: 'wakemark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    // Without this key an iPhone with a 120 Hz display draws the app at 60 Hz.
    infoPlist: { CADisableMinimumFrameDurationOnPhone: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/android-icon-foreground.png',
      monochromeImage: './assets/android-icon-monochrome.png',
      backgroundColor: '#181C24',
    },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4F5F8',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0E1117' },
      },
    ],
    './plugins/withDatabaseSize',
    './plugins/withLocalOnlyData',
  ],
};
