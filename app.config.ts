import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const bannerColor = '#0F172A';
const cameraReason = 'Sectormark photographs structures and sketches for your forms and waypoints.';
const fontPaths = ['Regular', 'Medium', 'SemiBold', 'Bold'].map(
  (weight) => `./assets/fonts/Inter-${weight}.ttf`,
);

const config: ExpoConfig = {
  name: 'Sectormark',
  slug: 'sectormark',
  scheme: 'sectormark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  // The reasons in iOS's permission prompts.
  locales: { es: './assets/locales/es.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: 'org.sectormark.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking is for Metro; the app itself refuses an http server in a release build.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSCameraUsageDescription: cameraReason,
      NSLocalNetworkUsageDescription:
        "Sectormark uploads to your team's server when it is on this network.",
    },
  },
  android: {
    package: 'org.sectormark.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: bannerColor,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, which crash without it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    // Android would copy each font to its cache at launch, which fails when storage is full.
    ['expo-font', { android: { fonts: fontPaths } }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 140, backgroundColor: bannerColor },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sectormark attaches the photos that you choose to forms and waypoints.',
        cameraPermission: cameraReason,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationWhenInUsePermission:
          'Sectormark puts your position on forms, waypoints, tracks and the map.',
        locationAlwaysAndWhenInUsePermission:
          'Sectormark records the ground that you search while a track is running, also with the screen off.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        androidForegroundServiceIcon: './assets/brand/notification-icon.png',
      },
    ],
    './plugins/with-network-security',
    './plugins/with-backup-exclusion',
  ],
};

export default config;
