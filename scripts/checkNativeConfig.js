// Generates the native projects of a temporary copy and checks their privacy and storage
// settings. It writes project files only, and needs no SDK, Gradle or CocoaPods.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');

const { XML } = require('expo/config-plugins');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const COPIED_PATHS = ['app.config.js', 'assets', 'index.js', 'package.json', 'plugins'];

const copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wakemark-prebuild-'));

function readText(relativePath) {
  return fs.readFileSync(path.join(copyDirectory, relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readText(`android/app/src/${relativePath}`));
}

/** Returns the permissions that the manifest of `sourceSet` requests, and those it removes. */
async function readPermissions(sourceSet) {
  const { manifest } = await readAndroidXml(`${sourceSet}/AndroidManifest.xml`);
  const listNames = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return { requested: listNames(false), removed: listNames(true) };
}

before(() => {
  for (const relativePath of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, relativePath), path.join(copyDirectory, relativePath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copyDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

after(() => fs.rmSync(copyDirectory, { recursive: true }));

test('Android turns off backup and names its extraction rules', async () => {
  const { manifest } = await readAndroidXml('main/AndroidManifest.xml');
  const attributes = manifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

for (const section of ['cloud-backup', 'device-transfer']) {
  test(`Android excludes every data domain from ${section}`, async () => {
    const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');
    const domains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);
    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  });
}

test('Android removes the storage and overlay permissions', async () => {
  assert.deepEqual(await readPermissions('main'), {
    requested: ['INTERNET', 'VIBRATE'],
    removed: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'],
  });
});

test('the Android release removes INTERNET', async () => {
  assert.deepEqual(await readPermissions('release'), { requested: [], removed: ['INTERNET'] });
});

test('the Android database may grow to 512 MB', () => {
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
});

test('iOS asks for no permission and keeps AsyncStorage out of backups', () => {
  assert.doesNotMatch(
    readText('ios/Wakemark/Info.plist'),
    /UsageDescription|RCTAsyncStorageExcludeFromBackup/,
  );
});
