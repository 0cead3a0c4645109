// The Expo configuration that the release and dev/ share. Paths are absolute for that reason.
const path = require('node:path');

const APP_ID = 'app.evenkeel';
const { NAVY } = require('../styles/brand.json');

const getAssetPath = (fileName) => path.join(__dirname, '../assets', fileName);

module.exports = {
  name: 'Evenkeel',
  slug: 'evenkeel',
  version: '1.0.0',
  scheme: 'evenkeel',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('icon-foreground.png'),
      monochromeImage: getAssetPath('icon-foreground.png'),
      backgroundImage: getAssetPath('icon-background.png'),
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: getAssetPath('icon-foreground.png'), imageWidth: 240, backgroundColor: NAVY },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: NAVY }],
    'expo-iap',
    'expo-localization',
    path.join(__dirname, 'withStorageCapacity.js'),
  ],
};
