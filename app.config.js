const path = require('node:path');
const tsx = require('tsx/cjs/api');
const { version } = require('./package.json');

const { PALETTES } = tsx.require('./constants/palette.ts', __filename);
const { LANGUAGES } = tsx.require('./locales/index.ts', __filename);

const promptsOf = (language) => language.catalogue().permissions;
const prompts = promptsOf(LANGUAGES['en-US']);

const asset = (name) => path.join(__dirname, 'assets', name);
const splash = (scheme) => ({ image: asset('splash-icon.png'), backgroundColor: PALETTES[scheme].card });

module.exports = {
  name: 'Tintkeep',
  slug: 'tintkeep',
  scheme: 'tintkeep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PALETTES.light.accent,
  icon: asset('icon.png'),
  ios: { bundleIdentifier: 'app.tintkeep', supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.tintkeep',
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon.png'),
      backgroundColor: PALETTES.light['accent-tint'],
    },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`
    ),
  },
  web: { favicon: asset('favicon.png'), output: 'single' },
  locales: Object.fromEntries(
    Object.entries(LANGUAGES).map(([tag, language]) => {
      const { contacts, photos } = promptsOf(language);
      return [tag, { ios: { NSContactsUsageDescription: contacts, NSPhotoLibraryUsageDescription: photos } }];
    })
  ),
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { ...splash('light'), imageWidth: 200, dark: splash('dark') }],
    ['expo-contacts', { contactsPermission: prompts.contacts }],
    ['expo-image-picker', { photosPermission: prompts.photos, cameraPermission: false, microphonePermission: false }],
    'expo-localization',
    'expo-sqlite',
  ],
};
