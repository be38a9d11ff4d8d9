import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';

const at = file => path.join(__dirname, '../..', file);
const read = file => readFileSync(at(file), 'utf8');
const pairs = (text, pattern) =>
  Object.fromEntries(
    [...text.matchAll(pattern)].map(([, key, value]) => [key, value]),
  );

const infoPlist = read('ios/Civar/Info.plist');
const xcodeProject = read('ios/Civar.xcodeproj/project.pbxproj');
const [resources] = xcodeProject.match(
  /Begin PBXResourcesBuildPhase.*End PBXResourcesBuildPhase/s,
);
const manifest = read('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');

function plistList(key) {
  const [, list] = infoPlist.match(
    new RegExp(`<key>${key}</key>(.*?)</array>`, 's'),
  );
  return [...list.matchAll(/<string>(.*)<\/string>/g)].map(([, item]) => item);
}

test('both projects start the component that index.js registers', () => {
  expect(read('ios/Civar/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
  expect(read('android/app/src/main/java/app/civar/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('both projects ship every font', () => {
  const fonts = readdirSync(at('assets/fonts')).filter(file =>
    file.endsWith('.ttf'),
  );

  expect(plistList('UIAppFonts').sort()).toEqual(
    [...fonts, 'MaterialDesignIcons.ttf'].sort(),
  );
  expect(resources.match(/\S+\.ttf/g).sort()).toEqual(fonts.sort());
  expect(gradle).toContain('"../assets/fonts"');
});

test('iOS gives each reason for a permission in English and Turkish', () => {
  const reasons = pairs(
    infoPlist,
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g,
  );
  const [en, tr] = ['en', 'tr'].map(language =>
    pairs(
      read(`ios/Civar/${language}.lproj/InfoPlist.strings`),
      /^"(\w+)" = "(.+)";$/gm,
    ),
  );

  expect(reasons).toHaveProperty('NSLocationWhenInUseUsageDescription');
  expect(reasons).toHaveProperty('NSPhotoLibraryUsageDescription');
  expect(en).toEqual(reasons);
  expect(
    Object.keys(en).filter(key => !tr[key] || tr[key] === en[key]),
  ).toEqual([]);
  expect(resources).toContain('InfoPlist.strings');
  expect(xcodeProject).toMatch(/knownRegions = \([^)]*\btr,/);
});

test.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
])('Android declares %s', permission => {
  expect(manifest).toContain(`"android.permission.${permission}" />`);
});

test('both projects open civar:// links', () => {
  expect(plistList('CFBundleURLSchemes')).toEqual(['civar']);
  expect(manifest).toContain('<data android:scheme="civar" />');
});

test('Android has the small icon for notifications', () => {
  expect(
    existsSync(
      at('android/app/src/main/res/drawable-xxhdpi/ic_notification.png'),
    ),
  ).toBe(true);
});

test('only debug builds are signed with the debug key', () => {
  const [release] = gradle.split('buildTypes')[1].match(/release \{.*/s);

  expect(release).toContain('signingConfigs.release');
  expect(release).not.toContain('signingConfigs.debug');
});
