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
