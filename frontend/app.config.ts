import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const PRIMARY_COLOR = '#1D5FE0';
const LIGHT_BACKGROUND_COLOR = '#F4F6FB';
const DARK_BACKGROUND_COLOR = '#11141B';

// Expo's template and libraries declare these, and the app uses none of them.
// WRITE_EXTERNAL_STORAGE stays, because the camera needs it on Android 9 and earlier.
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

// expo-notifications depends on ShortcutBadger, which declares these. The app sets no badge.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const RELEASE_PROFILES = ['preview', 'production'];
const RELEASE_URL_SETTINGS = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
];

function validateReleaseSettings(): void {
  for (const name of RELEASE_URL_SETTINGS) {
    const value = process.env[name] ?? '';
    if (!value.startsWith('https://')) {
      throw new Error(
        `${name} must be an https URL in a release, got "${value}"`,
      );
    }
  }
}

/** Returns the host that serves invite links, or none for a build without an HTTPS server. */
function getLinkHosts(): string[] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];
}

function listPlugins(): Plugins {
  const isBillingLinked = process.env.LINK_STORE_BILLING === 'true';
  const plugins: Plugins = [
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    // The text is English only, so a right-to-left device must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Hallway uses the camera when you photograph a finished chore, a receipt or your profile picture.',
        photosPermission:
          'Hallway uses the photo you choose for a finished chore, a receipt or your profile picture.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PRIMARY_COLOR,
        defaultChannel: 'announcements',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: {
          image: './assets/splash-icon-dark.png',
          backgroundColor: DARK_BACKGROUND_COLOR,
        },
      },
    ],
    ['./plugins/with-async-storage-size', { megabytes: 256 }],
    [
      './plugins/with-excluded-modules',
      { names: isBillingLinked ? [] : ['store-billing'] },
    ],
  ];
  // The Sentry plugin adds a source map upload, which fails a build that has no Sentry project.
  return process.env.EXPO_PUBLIC_SENTRY_DSN
    ? [...plugins, '@sentry/react-native/expo']
    : plugins;
}

export default function createConfig(): ExpoConfig {
  if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '')) {
    validateReleaseSettings();
  }
  const bundleId = process.env.APP_BUNDLE_ID || 'app.hallway';
  const linkHosts = getLinkHosts();

  return {
    name: 'Hallway',
    slug: 'hallway',
    version: '1.0.0',
    scheme: 'hallway',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: bundleId,
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: bundleId,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: '#DEE9FF',
      },
      // A restored copy of the write queue would be replayed from a second phone.
      allowBackup: false,
      blockedPermissions: [
        ...BLOCKED_PERMISSIONS,
        ...LAUNCHER_BADGE_PERMISSIONS,
      ],
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
      })),
    },
    plugins: listPlugins(),
    experiments: { reactCompiler: true },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  };
}
