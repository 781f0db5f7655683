const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The book and its photos are files, and small settings are a database. The secure store is neither. */
const include = (attributes = '') =>
  ['file', 'database'].map((domain) => `<include domain="${domain}" path="." ${attributes}/>`).join('');

const RULES = {
  // Android 11 and earlier
  fullBackupContent: `<full-backup-content>
  ${include('requireFlags="clientSideEncryption"')}
  ${include('requireFlags="deviceToDeviceTransfer"')}
</full-backup-content>`,
  dataExtractionRules: `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">${include()}</cloud-backup>
  <device-transfer>${include()}</device-transfer>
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
