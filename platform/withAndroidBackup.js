const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const ALL_FILES = ['.'];
/** The book and the profile photo. Android backs up nothing of an app that has over 25 MB, so clients' photos stay out. */
const SMALL_FILES = ['SQLite', 'photos'];

/** Small settings are a database. The secure store is neither that nor a file. */
const include = (folders, attributes = '') =>
  [...folders.map((folder) => ['file', folder]), ['database', '.']]
    .map(([domain, folder]) => `<include domain="${domain}" path="${folder}" ${attributes}/>`)
    .join('');

const RULES = {
  // Android 11 and earlier
  fullBackupContent: `<full-backup-content>
  ${include(SMALL_FILES, 'requireFlags="clientSideEncryption"')}
  ${include(ALL_FILES, 'requireFlags="deviceToDeviceTransfer"')}
</full-backup-content>`,
  dataExtractionRules: `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">${include(SMALL_FILES)}</cloud-backup>
  <device-transfer>${include(ALL_FILES)}</device-transfer>
</data-extraction-rules>`,
};

/** Lets the book move to a new phone, and into the phone's own backup when that is end-to-end encrypted. */
module.exports = function withAndroidBackup(config) {
  const named = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of Object.keys(RULES)) application.$[`android:${name}`] = `@xml/${name.toLowerCase()}`;
    return mod;
  });

  async function writeRules(mod) {
    const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(folder, { recursive: true });
    for (const [name, xml] of Object.entries(RULES))
      await writeFile(path.join(folder, `${name.toLowerCase()}.xml`), xml);
    return mod;
  }
  return withDangerousMod(named, ['android', writeRules]);
};
