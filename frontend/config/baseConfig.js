// The Expo configuration that the release and dev/ share. Paths are absolute for that reason.
const path = require('node:path');

const APP_ID = 'app.evenkeel';
const { GREEN, NAVY } = require('../styles/brand.json');

const getAssetPath = (fileName) => path.join(__dirname, '../assets', fileName);

module.exports = {
  name: 'Evenkeel',
  slug: 'evenkeel',
  version: '1.0.0',
  scheme: 'evenkeel',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: GREEN,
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
    // Without it, Android 12 and later can deliver the focus timer's notification late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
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
    // The text is English, so a phone in a right-to-left language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    path.join(__dirname, 'withStorageCapacity.js'),
  ],
};
