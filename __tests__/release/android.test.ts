import { existsSync, readFileSync } from 'node:fs';
import { version } from '../../app.json';
import { dependencies } from '../../package.json';
import { MARK } from '../../src/theme/mark';

const read = path => readFileSync(`android/app/${path}`, 'utf8');
const manifest = read('src/main/AndroidManifest.xml');
const gradle = read('build.gradle');

function permissionsIn(xml, ending = '') {
  const pattern = new RegExp(`<uses-permission\\s+android:name="[\\w.]+\\.(\\w+)"${ending}`, 'g');
  return [...xml.matchAll(pattern)].map(match => match[1]);
}

test('the app asks only for the network and for reminders', () => {
  expect(permissionsIn(manifest, ' />')).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('each permission in a library’s manifest is kept or removed on purpose', () => {
  const added = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => permissionsIn(readFileSync(path, 'utf8')));
  expect(added).not.toEqual([]);
  expect(permissionsIn(manifest)).toEqual(expect.arrayContaining(added));
});

test('cleartext is left to React Native, which allows it only in debug builds', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  expect(manifest + gradle).not.toMatch(/networkSecurityConfig|manifestPlaceholders/);
});

test('backups are off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('the stored leads do not move to a new phone', () => {
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(read('src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>.*<exclude domain="database" path="\." \/>.*<\/device-transfer>/s,
  );
});

test('a release is not signed with the debug key', () => {
  expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(gradle).toContain('storeFile file(DEALDORI_UPLOAD_STORE_FILE)');
});

test('the id and the version are the app’s', () => {
  expect(gradle).toContain('applicationId "com.dealdori.app"');
  expect(gradle).toContain(`versionName "${version}"`);
});

test('the icons were drawn from the present mark', () => {
  expect(read('src/main/res/drawable/ic_notification.xml')).toContain(MARK.thread);
});

test('text is drawn as React Native measured it', () => {
  expect(read('src/main/res/values/styles.xml')).toMatch(/"android:useBoundsForWidth".*>false</);
});

test.each(['text/csv', 'spreadsheetml.sheet', 'text/x-vcard'])('the app opens %s', type => {
  expect(manifest).toMatch(new RegExp(`<data android:mimeType="[^"]*${type}" />`));
});

test('the task that keeps timers running is one that JavaScript registers', () => {
  const source = read('src/main/java/com/dealdori/app/BackgroundTimers.kt');
  const [, name] = /taskKey = "(\w+)"/.exec(source);
  expect(readFileSync('src/services/phone/background.ts', 'utf8')).toContain(
    `registerHeadlessTask('${name}'`,
  );
});
