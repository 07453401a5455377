import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { filesUnder } from '@/scripts/support/buildWeb.mjs';
import { root, run } from '@/scripts/support/run.mjs';

const USED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // whether generation and feedback can be tried
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS', // this and the next two: the daily reminder
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];
/** expo-dev-client finds the development server with it. Its build phase strips it from a release. */
const DEVELOPMENT_USAGE = ['NSLocalNetworkUsageDescription'];

const read = (file: string) => readFileSync(file, 'utf8');
const keysOf = (plist: string) => [...plist.matchAll(/<key>(.+?)<\/key>/g)].map((match) => match[1]!);
const permissionTags = (manifest: string) => manifest.match(/<uses-permission[^>]*>/g) ?? [];
const nameIn = (tag: string) => /android:name="(.+?)"/.exec(tag)![1]!;

/** Prebuild only fills in templates. It runs on a copy, so the checkout never gets ios/ or android/. */
export function generateNativeProjects(folder: string) {
  mkdirSync(folder);
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(root, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'), 'junction');
  const template = join(root, 'node_modules', 'expo', 'template.tgz');
  run('expo', ['prebuild', folder, '--no-install', '--template', template], { EXPO_NO_GIT_STATUS: '1' });
}

/** Gradle merges these into the app's manifest. */
function libraryManifests() {
  const modules = join(root, 'node_modules');
  return readdirSync(modules)
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(join(modules, name)).map((inner) => join(name, inner)) : [name],
    )
    .map((name) => join(modules, name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map(read);
}

export function checkAndroidConfig(folder: string) {
  const manifest = read(join(folder, 'android/app/src/main/AndroidManifest.xml'));
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  const removed = permissionTags(manifest)
    .filter((tag) => tag.includes('tools:node="remove"'))
    .map(nameIn);
  const asked = new Set([manifest, ...libraryManifests()].flatMap(permissionTags).map(nameIn));
  assert.deepEqual([...asked].filter((name) => !removed.includes(name)).sort(), USED_PERMISSIONS);
}

export function checkIosConfig(folder: string) {
  const files = filesUnder(join(folder, 'ios'));
  const entitlements = files.filter((file) => file.endsWith('.entitlements'));
  assert.equal(entitlements.length, 1);
  assert.deepEqual(keysOf(read(entitlements[0]!)), []);

  const info = read(files.find((file) => file.endsWith('Info.plist'))!);
  const asked = keysOf(info).filter((key) =>
    /UsageDescription$|^UIBackgroundModes$|^UIFileSharingEnabled$/.test(key),
  );
  assert.deepEqual(
    asked.filter((key) => !DEVELOPMENT_USAGE.includes(key)),
    [],
  );
  assert.doesNotMatch(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
}
