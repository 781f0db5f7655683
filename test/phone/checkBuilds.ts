// Generates the native projects and the phone bundles in a scratch folder, and checks what they hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { LANGUAGES, LOCALE_TAGS } from '@/locales';

const SIZE_BUDGET = 9e6;

const scratch = mkdtempSync(join(tmpdir(), 'tintkeep-builds-'));
const read = (path: string) => readFileSync(join(scratch, path), 'utf8');
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  // Metro's cache would hand these made-up settings to a later, real build.
  TMPDIR: scratch,
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
};
const expo = (...args: string[]) => execFileSync('npx', ['expo', ...args], { env, stdio: 'inherit' });

function checkNativeProjects() {
  for (const path of ['package.json', 'app.config.js', 'tsconfig.json', 'assets', 'constants', 'locales', 'platform']) {
    cpSync(path, join(scratch, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
  expo('prebuild', scratch, '--no-install');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/android\.permission\.(\w+)"([^>]*)/g)].filter(
    ([, , rest]) => !rest.includes('remove')
  );
  assert.deepEqual(
    asked.map(([, name]) => name),
    [
      'INTERNET',
      'READ_CONTACTS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ]
  );
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  assert.doesNotMatch(manifest, /permission\.CAMERA/, 'the image picker declares it, and nothing may block it');
  assert.doesNotMatch(manifest, /DETECT_SCREEN_CAPTURE/, 'expo-screen-capture needs it to start');
  assert.match(manifest, /READ_MEDIA_IMAGES" tools:node="remove"/);
  assert.ok(read('android/app/src/main/res/mipmap-xhdpi/ic_launcher_monochrome.webp'), 'the icon of notifications');
  assert.match(manifest, /@xml\/dataextractionrules/);
  assert.match(read('android/app/src/main/res/xml/dataextractionrules.xml'), /disableIfNoEncryptionCapabilities/);
  assert.doesNotMatch(read('android/app/src/main/res/xml/dataextractionrules.xml'), /<cloud-backup.*"file" path="\."/);
  assert.deepEqual(
    read('ios/Tintkeep/Info.plist')
      .match(/NS\w+(?=UsageDescription)/g)
      .sort(),
    ['NSCamera', 'NSContacts', 'NSFaceID', 'NSPhotoLibrary']
  );
  assert.match(read('ios/Tintkeep/Info.plist'), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  assert.match(read('ios/Tintkeep/Info.plist'), /UIApplicationSceneManifest/);
}

function checkAppleSignInFollowsServer() {
  assert.match(read('ios/Tintkeep/Tintkeep.entitlements'), /applesignin/);
  execFileSync('npx', ['expo', 'prebuild', scratch, '--no-install', '--platform', 'ios'], {
    env: { ...env, EXPO_PUBLIC_API_URL: '' },
  });
  assert.doesNotMatch(read('ios/Tintkeep/Tintkeep.entitlements'), /applesignin/);
}

function checkLanguages() {
  const [, onIos] = /CFBundleLocalizations<\/key>(.*?)<\/array>/s.exec(read('ios/Tintkeep/Info.plist'));
  assert.deepEqual(onIos.match(/(?<=<string>)[\w-]+/g), LOCALE_TAGS);
  assert.deepEqual(read('android/app/src/main/res/xml/locales_config.xml').match(/(?<=name=")[\w-]+/g), LOCALE_TAGS);
  assert.match(read('android/app/src/main/AndroidManifest.xml'), /@xml\/locales_config/);
  for (const tag of LOCALE_TAGS) {
    // Expo escapes nothing in this file, so a straight quote in a prompt would end it early.
    const prompts = read(`ios/Tintkeep/Supporting/${tag}.lproj/InfoPlist.strings`).match(/(?<=Description = ")[^"]+/g);
    assert.deepEqual(prompts?.sort(), Object.values(LANGUAGES[tag].catalogue().permissions).sort());
  }
}

function checkBundles() {
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  expo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--output-dir',
    join(scratch, 'dist')
  );
  const maps = readdirSync(join(scratch, 'dist'), { recursive: true }).filter((path) => path.endsWith('.map'));
  assert.equal(maps.length, 2);
  for (const map of maps) {
    const own = JSON.parse(read(join('dist', map))).sources.filter((source) => !source.includes('node_modules'));
    assert.ok(own.includes('/platform/sqlite.ts'));
    assert.deepEqual(
      own.filter((source) => /^\/(dev|test|server|bench)\//.test(source)),
      []
    );
  }
}

function checkSize() {
  const { bundle, assets } = JSON.parse(read('dist/metadata.json')).fileMetadata.android;
  const fonts = assets.filter(({ ext }) => ext === 'ttf').map(({ path }) => path);
  const bytes = [bundle, ...fonts].reduce((sum, path) => sum + statSync(join(scratch, 'dist', path)).size, 0);
  console.log(`The Android bundle and its fonts are ${(bytes / 1e6).toFixed(2)} MB.`);
  assert.ok(bytes <= SIZE_BUDGET, 'The Android bundle and its fonts are over their budget.');
}

try {
  checkNativeProjects();
  checkLanguages();
  checkAppleSignInFollowsServer();
  checkBundles();
  checkSize();
  console.log('The native projects ask only for what the app uses, and the bundles hold nothing from dev/.');
} finally {
  rmSync(scratch, { recursive: true });
}
