import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'notebook-prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');
const MAIN = 'android/app/src/main';
const APP = 'ios/FriendshipNotebook';
const TILE = `${MAIN}/java/app/friendshipnotebook/AddPersonTile.kt`;

beforeAll(() => {
  for (const path of [
    'package.json',
    'app.config.js',
    'assets',
    'plugins',
    'src/services/appIdentity.json',
  ]) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  });
}, 120_000);
afterAll(() => rmSync(folder, { recursive: true }));

const permissionsIn = (manifest, having = '') =>
  (manifest.match(/<uses-permission[^>]+>/g) ?? [])
    .filter((tag) => tag.includes(having))
    .map((tag) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1]);

describe('Android', () => {
  test('the release build keeps only the permissions in use, and development keeps INTERNET', () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies).flatMap((name) => {
      try {
        return permissionsIn(read(`node_modules/${name}/android/src/main/AndroidManifest.xml`));
      } catch {
        return [];
      }
    });
    const declared = permissionsIn(read(`${MAIN}/AndroidManifest.xml`));
    const release = read('android/app/src/release/AndroidManifest.xml');
    const removed = permissionsIn(release, 'tools:node="remove"');
    expect(
      [...new Set([...declared, ...libraries])].filter((name) => !removed.includes(name)).sort(),
    ).toEqual([
      'CAMERA',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(permissionsIn(release, 'maxSdkVersion="28"')).toEqual(['WRITE_EXTERNAL_STORAGE']);
    expect(declared).toContain('INTERNET');
    expect(permissionsIn(read(`${MAIN}/AndroidManifest.xml`), 'tools:node="remove"')).toEqual([]);
  });

  test.each([
    'android:allowBackup="false"',
    'android:scheme="friendshipnotebook"',
    'android:scheme="tel"',
    'android:scheme="sms"',
    'android:name=".AddPersonTile"',
    'BIND_QUICK_SETTINGS_TILE',
    'android:resource="@xml/shortcuts"',
  ])('the manifest has %s', (text) => {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain(text);
  });

  test('the widget library, which brings Glance and its permissions, is not linked', () => {
    expect(read('android/settings.gradle')).toMatch(
      /exclude = \['expo-widgets'\]\s+expoAutolinking\.useExpoModules/,
    );
  });

  test('the tile and the App Action open Quick Capture', () => {
    expect(read(TILE)).toMatch(/^package app\.friendshipnotebook\n[^]*"friendshipnotebook:\/\/capture"/);
    expect(read(`${MAIN}/res/xml/shortcuts.xml`)).toContain('friendshipnotebook://capture{?text');
    expect(read(`${MAIN}/res/drawable/ic_add_person.xml`)).toContain('<vector');
  });
});

describe('iOS', () => {
  test('there is no push entitlement and no background mode', () => {
    expect(read(`${APP}/FriendshipNotebook.entitlements`)).not.toContain('aps-environment');
    expect(read(`${APP}/Info.plist`)).not.toContain('UIBackgroundModes');
  });

  test('every permission has a text of our own', () => {
    const plist = read(`${APP}/Info.plist`);
    for (const what of ['Microphone', 'SpeechRecognition', 'Camera', 'PhotoLibrary', 'Contacts']) {
      expect(plist).toMatch(new RegExp(`NS${what}UsageDescription</key>\\s*<string>(?!Allow \\$)`));
    }
  });

  test('the icon shortcut and the dialling schemes are declared', () => {
    expect(read(`${APP}/Info.plist`)).toMatch(/UIApplicationShortcutItemTitle<\/key>\s*<string>Add person/);
    expect(read(`${APP}/Info.plist`)).toMatch(
      /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel<[^]{0,30}>sms</,
    );
  });

  test('the app targets iPad, compiles our Swift, and opts out of backup at launch', () => {
    const project = read(`${APP}.xcodeproj/project.pbxproj`);
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    const sourcePhases = project.split(/isa = PBXSourcesBuildPhase/).map((phase) => phase.split('};')[0]);
    const appSources = sourcePhases.slice(1).find((phase) => phase.includes('AppDelegate.swift'));
    expect(appSources).toContain('AddPersonIntent.swift');
    expect(appSources).toContain('BackupExclusion.swift');
    expect(read(`${APP}/AppDelegate.swift`)).toMatch(/Bool \{\s+excludeNotebookFromBackup\(\)/);
    expect(read(`${APP}/AddPersonIntent.swift`)).toContain('friendshipnotebook://capture?text=');
  });

  test('the app starts from a scene, and still takes links', () => {
    expect(read(`${APP}/Info.plist`)).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    expect(read(`${APP}/Info.plist`)).toContain('<string>friendshipnotebook</string>');
    expect(read(`${APP}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
    expect(read(`${APP}/AppDelegate.swift`)).not.toContain('startReactNative');
  });

  test('the app and the widget each declare their shared UserDefaults', () => {
    for (const bundle of [APP, 'ios/ExpoWidgetsTarget']) {
      expect(read(`${bundle}/PrivacyInfo.xcprivacy`)).toMatch(/CategoryUserDefaults[^]*1C8F\.1/);
    }
    const phases = read(`${APP}.xcodeproj/project.pbxproj`).match(/isa = PBXResourcesBuildPhase[^}]+/g);
    const manifests = phases.map((phase) => phase.match(/(\w+) \/\* PrivacyInfo\.xcprivacy/)?.[1]);
    expect(new Set(manifests.filter(Boolean)).size).toBe(2);
  });

  test('the widget is for the lock screen', () => {
    expect(read('ios/ExpoWidgetsTarget/AddPerson.swift')).toContain('.accessoryCircular');
  });
});

test.each([
  ['swift', `${APP}/AddPersonIntent.swift`],
  ['swift', `${APP}/BackupExclusion.swift`],
  ['kotlin', TILE],
])('the %s in %s parses', (language, path) => {
  const parses = (source) =>
    execFileSync(process.execPath, ['--liftoff-only', 'tests/support/parses.mjs', language], {
      input: source,
    }).toString();
  expect(parses(read(path))).toBe('true');
  expect(parses(read(path).replace('{', '('))).toBe('false');
});
