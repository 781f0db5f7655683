const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** On Android 9 and earlier, expo-image-picker opens the camera only with this permission. Later ones are never asked. */
module.exports = function withOldAndroidCamera(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== STORAGE),
      { $: { 'android:name': STORAGE, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' } },
    ];
    return mod;
  });
};
