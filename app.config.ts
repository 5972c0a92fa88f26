import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import widgetNames from './packages/widgets/names.json';

/** The two install side by side. */
const VARIANTS: Record<string, { name: string; id: string } | undefined> = {
  dev: { name: 'Culvert Dev', id: 'app.culvert.dev' },
  prod: { name: 'Culvert', id: 'app.culvert' },
};

/** Expo's template and the installed libraries would ask for these. */
const UNUSED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const appEnv = process.env.APP_ENV ?? 'dev';
const variant = VARIANTS[appEnv];
if (!variant) throw new Error(`APP_ENV must be dev or prod, not ${appEnv}.`);

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

/** The App Store wants this from any app that links the photo library, though Culvert never asks to read it. */
const photosPermission = 'Culvert reads only the photo that you pick to store in a database.';
const savePhotosPermission = 'Culvert adds an image from your database when you tap Save to Photos.';

const nfc = {
  nfcPermission: 'Culvert reads your security key when you sign in to an SSH host with it.',
  selectIdentifiers: ['A0000006472F0001'], // FIDO's applet
  includeNdefEntitlement: false,
};

/** Apple's codes for why React Native and the libraries call these. 1C8F.1 is for sharing data with the widgets. */
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

const iosWidgets = {
  bundleIdentifier: `${variant.id}.widgets`,
  groupIdentifier: `group.${variant.id}`,
  widgets: widgetNames.iosSlots.map((name, index) => ({
    name,
    displayName: `Chart ${index + 1}`,
    description: `The chart that you pinned as Chart ${index + 1} in Culvert.`,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'], contentMarginsDisabled: true },
  })),
};

const androidWidget = {
  name: widgetNames.android,
  label: 'Chart',
  description: 'One of your charts, with its latest value.',
  previewImage: './assets/widget-preview.png',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable',
  // As often as Android allows. An update fetches nothing: it lets the widget mark itself stale.
  updatePeriodMillis: 30 * 60_000,
};

const config: ExpoConfig = {
  name: variant.name,
  slug: 'culvert',
  version,
  scheme: 'culvert',
  platforms: ['ios', 'android'],
  // No screen keeps clear of a notch at its side, or has room above a sideways keyboard. An iPad still turns.
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  ios: {
    bundleIdentifier: variant.id,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Culvert connects to the SQL Server and SSH hosts that you add on this network.',
      // A self-hosted AI server often speaks plain HTTP, and its address is the user's, so no domain can be listed.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: variant.id,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B6B6B',
    },
    // A backup would carry hosts, user names and SQL off the phone, and restore connections without their secrets.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    'expo-background-task',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }], // as device-net needs
    ['expo-dev-client', { addGeneratedScheme: appEnv === 'dev' }],
    // Prebuild applies the next two even when they are not listed, and then with every permission.
    ['expo-image-picker', { photosPermission, cameraPermission: false, microphonePermission: false }],
    ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#F7F9F9',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111718' },
      },
    ],
    ['react-native-cloud-storage', { iCloudContainerEnvironment: appEnv === 'dev' ? 'Development' : 'Production' }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ['react-native-nfc-manager', nfc],
    'react-native-quick-crypto',
    './plugins/withNetworkSecurity',
    './plugins/withRoomForRecords',
    ['expo-widgets', iosWidgets],
    ['react-native-android-widget', { widgets: [androidWidget] }],
    './plugins/withPrivateWidgetImages',
  ],
};

export default config;
