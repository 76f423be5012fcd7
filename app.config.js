const path = require('node:path');

const BACKGROUND_COLOR = '#0A1628';
const APPLICATION_ID = 'app.evenday';
const CAMERA_PURPOSE = 'Evenday uses the camera only when you photograph a meal.';

/** Paths are absolute because dev/ is a second project root that extends this config. */
function resolvePath(relativePath) {
  return path.join(__dirname, relativePath);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Evenday',
  slug: 'evenday',
  scheme: 'evenday',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: resolvePath('assets/images/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/images/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/images/adaptive-icon-monochrome.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: resolvePath('assets/images/splash-icon.png'), imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    resolvePath('plugins/withoutPushEntitlement.js'),
    ['expo-notifications', { icon: resolvePath('assets/images/notification-icon.png'), color: '#14B8A6' }],
    ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'Evenday sees only the meal photo that you choose.',
        microphonePermission: false,
      },
    ],
  ],
};
