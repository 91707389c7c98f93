// Checks that nothing can leave a release build, in the projects that `expo prebuild` generates and in the
// bundles that `npm run export:phones` wrote. It needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

const unwanted =
  /analytics|telemetry|tracking|insights|observe|sentry|bugsnag|crashlytics|firebase|amplitude|mixpanel|posthog|datadog|@segment\/|appsflyer|expo-updates|code-?push|billing|purchases|\biap\b|stripe|admob|mobile-ads/i;

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (...path) => readFileSync(resolve(...path), 'utf8');
const android = (path) => read(project, 'android/app/src', path);
const ios = (path) => read(project, 'ios/SeismicDataViewer', path);
const packages = Object.entries(JSON.parse(read('package-lock.json')).packages)
  .filter(([path, { dev }]) => path && !dev)
  .map(([path]) => path);

function permissions(manifest, { removed }) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => tag.match(/android:name="([^"]+)"/)[1]);
}

before(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

after(() => rmSync(project, { recursive: true }));

test('the Android release manifest removes every permission that the app or a library asks for', () => {
  const libraries = packages
    .map((path) => join(path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  assert.ok(libraries.length > 0);
  const release = android('release/AndroidManifest.xml');
  const manifests = [release, android('main/AndroidManifest.xml'), ...libraries.map((path) => read(path))];
  const asked = manifests.flatMap((manifest) => permissions(manifest, { removed: false }));
  const removed = permissions(release, { removed: true });
  assert.deepEqual(
    asked.filter((name) => !removed.includes(name)),
    [],
  );
});

test('Android debug builds can still reach Metro', () => {
  assert.ok(
    permissions(android('main/AndroidManifest.xml'), { removed: false }).includes(
      'android.permission.INTERNET',
    ),
  );
});

test('Android neither backs up nor transfers the data', () => {
  const manifest = android('main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  const rules = android('main/res/xml/data_extraction_rules.xml');
  for (const route of ['cloud-backup', 'device-transfer']) {
    const [section] = rules.match(new RegExp(`<${route}>.*</${route}>`, 's'));
    for (const domain of ['root', 'file', 'database'])
      assert.ok(section.includes(`<exclude domain="${domain}" path="."/>`));
  }
});

test('iOS excludes the data from backups at launch, and neither shares its folder nor asks for access', () => {
  assert.match(
    ios('AppDelegate.swift'),
    /\.documentDirectory.*isExcludedFromBackup = true.*return super\.application/s,
  );
  assert.doesNotMatch(ios('Info.plist'), /UsageDescription|UIFileSharingEnabled/);
  assert.doesNotMatch(ios('SeismicDataViewer.entitlements'), /<key>/);
});

test('Android offers the app for a file of no known type, in the one activity that is already running', () => {
  const manifest = android('main/AndroidManifest.xml');
  const filters = manifest.match(/<intent-filter.*?<\/intent-filter>/gs);
  const filter = filters.find((one) => one.includes('android:scheme="content"'));
  for (const part of ['action.VIEW"', 'category.DEFAULT"', 'android:mimeType="application/octet-stream"'])
    assert.ok(filter.includes(part), part);
  assert.doesNotMatch(filter, /BROWSABLE|"file"|\*\/\*/);
  assert.match(manifest, /android:launchMode="singleTask"/);
});

test('iOS offers the app for SEG-Y files, and hands over a copy', () => {
  const plist = ios('Info.plist').replace(/\s/g, '');
  const [, type] = plist.match(/<key>LSItemContentTypes<\/key><array><string>(.*?)</);
  assert.ok(plist.includes(`<key>UTTypeIdentifier</key><string>${type}</string>`));
  assert.match(plist, /filename-extension<\/key><array><string>sgy<\/string><string>segy</);
  assert.match(plist, /<key>LSSupportsOpeningDocumentsInPlace<\/key><false\/>/);
});

test('the iOS privacy manifest declares no tracking and no collection', () => {
  const manifest = ios('PrivacyInfo.xcprivacy');
  assert.match(manifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(manifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  assert.match(manifest, /NSPrivacyAccessedAPICategoryDiskSpace/);
});

test('both projects have the icon and the splash picture', () => {
  assert.match(ios('Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
  assert.match(ios('SplashScreen.storyboard'), /SplashScreenLogo/);
  assert.match(android('main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  assert.match(android('main/res/values/styles.xml'), /splashscreen_logo/);
});

const hermesBuild = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const skip =
  process.platform === 'linux' && process.arch !== 'x64' && 'hermesc is not built for this processor';

for (const system of ['ios', 'android']) {
  const folder = `dist/phones/_expo/static/js/${system}`;

  // Babel lets through syntax that Hermes refuses, such as a regular expression's `v` flag.
  test(`Hermes compiles the ${system} bundle`, { skip }, () => {
    const bundle = readdirSync(folder).find((name) => name.endsWith('.js'));
    const hermesc = join('node_modules/hermes-compiler/hermesc', hermesBuild, 'hermesc');
    execFileSync(hermesc, ['-w', '-emit-binary', '-out', join(project, 'bundle.hbc'), join(folder, bundle)]);
  });

  test(`no analytics, update or billing library is in the ${system} build`, () => {
    const maps = readdirSync(folder).filter((name) => name.endsWith('.map'));
    const sections = maps.flatMap((name) => JSON.parse(read(folder, name)).sections);
    const sources = sections.flatMap(({ map }) => map.sources);
    const bundled = sources.flatMap((path) => path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? []);
    assert.ok(bundled.includes('expo-router'));
    // Native code is linked whether or not any script imports it.
    const linked = packages.filter((path) => existsSync(join(path, system)));
    assert.deepEqual(
      [...new Set([...bundled, ...linked])].filter((name) => unwanted.test(name)),
      [],
    );
  });
}
