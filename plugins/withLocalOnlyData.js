const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = DATA_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join(
  '\n',
);

// From Android 12, allowBackup="false" does not stop a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// A debug build keeps INTERNET, because it loads its bundle from Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const SOURCE_FILES = {
  'main/res/xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
};

async function writeSourceFiles(config) {
  for (const [relativePath, content] of Object.entries(SOURCE_FILES)) {
    const filePath = path.join(config.modRequest.platformProjectRoot, 'app/src', relativePath);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, content);
  }
  return config;
}

function referenceExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Keeps an Android app's data out of backups and transfers, and its release off the network. */
module.exports = function withLocalOnlyData(config) {
  const configWithRules = withAndroidManifest(config, referenceExtractionRules);
  return withDangerousMod(configWithRules, ['android', writeSourceFiles]);
};
