const path = require('node:path');

const NIGHT_SKY_COLOR = '#141E63';
const APPLICATION_ID = 'app.fablelamp';

// Absolute, because dev/ reuses this configuration from another project root.
const resolvePath = (relativePath) => path.join(__dirname, relativePath);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Fablelamp',
  slug: 'fablelamp',
  scheme: 'fablelamp',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT_SKY_COLOR,
  icon: resolvePath('assets/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      backgroundColor: NIGHT_SKY_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 200,
        backgroundColor: NIGHT_SKY_COLOR,
      },
    ],
    '@react-native-community/datetimepicker',
    resolvePath('plugins/with-backup-exclusion.js'),
  ],
  extra: { apiUrl: process.env.API_URL },
};
