require('tsx/cjs');

const { COLORS_BY_SCHEME, FONT_FAMILIES } = require('./constants/theme');
const { en } = require('./locales/en');
const { ko } = require('./locales/ko');
const { version } = require('./package.json');
const blockedPermissions = require('./plugins/blocked-permissions');

const { light, dark } = COLORS_BY_SCHEME;
const APP_ID = 'app.mogeum';

const SERVICE_URLS = {
  EXPO_PUBLIC_ADS_URL: process.env.EXPO_PUBLIC_ADS_URL,
  EXPO_PUBLIC_TELEMETRY_URL: process.env.EXPO_PUBLIC_TELEMETRY_URL,
};
for (const [name, url] of Object.entries(SERVICE_URLS)) {
  if (url && !url.startsWith('https://')) throw new Error(`${name} must be https, received ${url}`);
}

function getNativeTexts(translation) {
  return {
    ios: {
      CFBundleDisplayName: translation.appName,
      NSUserTrackingUsageDescription: translation.consent.trackingPrompt,
    },
    android: { app_name: translation.appName },
  };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: en.appName,
  slug: 'mogeum',
  scheme: 'mogeum',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: light.primary,
  icon: './assets/icon.png',
  locales: { en: getNativeTexts(en), ko: getNativeTexts(ko) },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light.surfaceTint,
    },
    blockedPermissions,
  },
  plugins: [
    // Plugins apply their changes in reverse order, so this one must be listed first.
    './plugins/without-remote-capabilities',
    './plugins/without-android-data-transfer',
    [
      'expo-font',
      {
        fonts: Object.values(FONT_FAMILIES).map(
          (family) => `./node_modules/pretendard/dist/public/static/${family}.otf`,
        ),
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'], supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
      },
    ],
    ['expo-tracking-transparency', { userTrackingPermission: en.consent.trackingPrompt }],
  ],
};
