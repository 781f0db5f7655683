const path = require('node:path');
const tsx = require('tsx/cjs/api');
const { version } = require('./package.json');

const { PALETTES } = tsx.require('./constants/palette.ts', __filename);
const { LANGUAGES, LOCALE_TAGS } = tsx.require('./locales/index.ts', __filename);

const promptsOf = (language) => language.catalogue().permissions;
const prompts = promptsOf(LANGUAGES['en-US']);

const asset = (name) => path.join(__dirname, 'assets', name);
const splash = (scheme) => ({ image: asset('splash-icon.png'), backgroundColor: PALETTES[scheme].card });

const notifeeLibraries = path.join(require.resolve('@notifee/react-native/package.json'), '../android/libs');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const googleIosId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
if (apiUrl && !apiUrl.startsWith('https://')) throw new Error('EXPO_PUBLIC_API_URL must start with https://');
if (!googleIosId !== !process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID) {
  throw new Error('Set both EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID and EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, or neither.');
}

// Google's sign-in library is linked into every build and needs these. Its plugin adds them only given a client id.
const googlePods = ['AppCheckCore', 'GoogleUtilities', 'RecaptchaInterop'].map((name) => ({
  name,
  modular_headers: true,
}));

// DETECT_SCREEN_CAPTURE must stay: from Android 14, expo-screen-capture uses it as the app starts.
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
];

module.exports = {
  name: 'Tintkeep',
  slug: 'tintkeep',
  scheme: 'tintkeep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PALETTES.light.accent,
  icon: asset('icon.png'),
  ios: {
    bundleIdentifier: 'app.tintkeep',
    supportsTablet: true,
    usesAppleSignIn: Boolean(apiUrl),
    config: { usesNonExemptEncryption: false },
    // A restored book would otherwise come back without its settings, and so with its lock off.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: 'app.tintkeep',
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon.png'),
      backgroundColor: PALETTES.light['accent-tint'],
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  experiments: { reactCompiler: true },
  web: { favicon: asset('favicon.png'), output: 'single' },
  locales: Object.fromEntries(
    Object.entries(LANGUAGES).map(([tag, language]) => {
      const { contacts, photoLibrary, camera, faceId } = promptsOf(language);
      return [
        tag,
        {
          ios: {
            NSContactsUsageDescription: contacts,
            NSPhotoLibraryUsageDescription: photoLibrary,
            NSCameraUsageDescription: camera,
            NSFaceIDUsageDescription: faceId,
          },
        },
      ];
    })
  ),
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { ...splash('light'), imageWidth: 200, dark: splash('dark') }],
    ['expo-contacts', { contactsPermission: prompts.contacts }],
    [
      'expo-image-picker',
      { photosPermission: prompts.photoLibrary, cameraPermission: prompts.camera, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: LOCALE_TAGS }],
    'expo-sqlite',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: prompts.faceId }],
    ['expo-local-authentication', { faceIDPermission: prompts.faceId }],
    require.resolve('./platform/withAndroidBackup'),
    require.resolve('./platform/withOldAndroidCamera'),
    ...(apiUrl ? [] : [require.resolve('./platform/withoutAppleSignIn')]),
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [notifeeLibraries] },
        // An app built with Xcode 27 does not launch without scenes.
        ios: { enableSceneSupport: true, extraPods: googleIosId ? [] : googlePods },
      },
    ],
    ...(googleIosId
      ? [['react-native-nitro-google-signin', { iosUrlScheme: googleIosId.split('.').reverse().join('.') }]]
      : []),
  ],
};
