import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const USED_ON_ANDROID = {
  ACCESS_NETWORK_STATE: 'the offline banner',
  ACCESS_WIFI_STATE: 'netinfo, which reads it with every change of network',
  CAMERA: 'scanning',
  DETECT_SCREEN_CAPTURE: 'the screenshot blocker, which needs it to start',
  INTERNET: 'the facility server',
  MODIFY_AUDIO_SETTINGS: 'alert sounds',
  POST_NOTIFICATIONS: 'alerts in the background',
  VIBRATE: 'verdicts and alerts',
};

const root = path.join(import.meta.dirname, '../..');
const read = (...patterns: string[]) =>
  globSync(patterns)
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

// In a copy, so that native projects which someone has generated for a real build are left alone.
const copy = mkdtempSync(path.join(root, '.prebuild-'));
try {
  for (const file of ['app.json', 'package.json', 'assets'])
    cpSync(`${root}/apps/mobile/${file}`, `${copy}/${file}`, { recursive: true });
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: copy, stdio: 'pipe', encoding: 'utf8' });

  const libraries = Object.keys(JSON.parse(read(`${copy}/package.json`)).dependencies);
  const manifests = read(
    `${copy}/android/app/src/main/AndroidManifest.xml`,
    ...libraries.map((name) => `${root}/node_modules/${name}/android/src/main/AndroidManifest.xml`),
  );
  const mentions = [...manifests.matchAll(/<uses-permission[^>]*permission\.(\w+)[^>]*>/g)];
  const named = (which) => new Set(which.map(([, name]) => name));
  const asked = named(mentions).difference(
    named(mentions.filter(([tag]) => tag.includes('tools:node="remove"'))),
  );
  assert.deepEqual([...asked].sort(), Object.keys(USED_ON_ANDROID));
  assert.match(manifests, /android:usesCleartextTraffic="false"/);
  assert.match(manifests, /android:allowBackup="false"/);

  const plist = read(`${copy}/ios/*/Info.plist`);
  assert.deepEqual(plist.match(/\w+UsageDescription|UIBackgroundModes/g), ['NSCameraUsageDescription']);
  assert.doesNotMatch(plist, /NSAllows\w+<\/key>\s*<true/);
  console.log('The Android manifest and the iOS plist ask only for what the app uses, and refuse plain HTTP');
} finally {
  rmSync(copy, { recursive: true, force: true });
}
