import { readFileSync } from 'node:fs';
import { version } from '../../app.json';

const read = path => readFileSync(`ios/${path}`, 'utf8');
const info = read('DealDori/Info.plist');
const project = read('DealDori.xcodeproj/project.pbxproj');

test('transport security has no exception', () => {
  const [, settings] = /<key>NSAppTransportSecurity<\/key>(.*?)<\/dict>/s.exec(info);
  expect(settings).not.toMatch(/<true\/>|NSExceptionDomains/);
});

test('the only purpose string is the one that the App Store requires', () => {
  expect(info.match(/\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
});

test('the stored leads are kept out of backups', () => {
  expect(read('DealDori/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test('the privacy manifest is built into the app', () => {
  expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
});

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', '"com.dealdori.app"'],
  ['MARKETING_VERSION', version],
])('%s is %s in debug and release', (setting, value) => {
  const line = `${setting} = ${value};`;
  expect(project.match(new RegExp(`${setting} = .*`, 'g'))).toEqual([line, line]);
});

test('the scene delegate that Info.plist names is built into the app', () => {
  const [, name] = /<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)<\/string>/.exec(info);
  expect(read(`DealDori/${name}.swift`)).toContain(
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
  );
  expect(project).toContain(`/* ${name}.swift in Sources */,`);
});

test.each([
  ['UIBackgroundModes', 'fetch'],
  ['BGTaskSchedulerPermittedIdentifiers', 'com.transistorsoft.fetch'],
  ['LSItemContentTypes', 'public.comma-separated-values-text'],
  ['LSItemContentTypes', 'public.vcard'],
])('%s holds %s', (key, value) => {
  const [, values] = new RegExp(`<key>${key}</key>(.*?)</array>`, 's').exec(info);
  expect(values).toContain(`<string>${value}</string>`);
});
