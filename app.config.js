import { colors } from './src/constants/theme.js';
import { PERMISSION_TEXTS } from './src/i18n/permissionTexts.js';

const APPLICATION_ID = 'vn.tich.wallet';

// Libraries and Expo's template declare these, and Tích uses none of them. DETECT_SCREEN_CAPTURE
// must stay: from Android 14, expo-screen-capture registers a callback at start-up that requires it.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const plugins = [
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-image-picker', { microphonePermission: false }],
  ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
  [
    'expo-location',
    {
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  'expo-secure-store',
  [
    'expo-splash-screen',
    { image: './assets/icons/splash.png', imageWidth: 96, backgroundColor: colors.primary },
  ],
  [
    'react-native-nfc-manager',
    { selectIdentifiers: ['D2760000850100', 'D2760000850101'], includeNdefEntitlement: false },
  ],
];

export default {
  name: 'Tích',
  slug: 'tich',
  scheme: 'tich',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  icon: './assets/icons/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, vi: { ios: PERMISSION_TEXTS.vi } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the sign-in and the offline statements to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptiveForeground.png',
      monochromeImage: './assets/icons/adaptiveForeground.png',
      backgroundColor: colors.accent,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};
