// Checks what can be checked of the phone builds without an SDK: the JavaScript bundles and the generated permissions.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { appFolder, runExpo } from './expo.mjs';

const ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET'];
const IOS_PERMISSIONS = ['NSCamera', 'NSLocalNetwork', 'NSLocationWhenInUse', 'NSPhotoLibrary'];

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'transload-native-'));
const read = (file) => fs.readFileSync(path.join(scratch, file), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function checkBundles() {
  const output = path.join(scratch, 'bundles');
  // Hermes' compiler is not published for every processor.
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', output]);
  assert.deepEqual(Object.keys(JSON.parse(read('bundles/metadata.json')).fileMetadata).sort(), ['android', 'ios']);
}

function checkPermissions() {
  const project = path.join(scratch, 'project');
  const left = ['node_modules', 'src', 'tests', 'dist', 'ios', 'android', '.expo'];
  fs.cpSync(appFolder, project, { recursive: true, filter: (file) => !left.includes(path.relative(appFolder, file)) });
  fs.symlinkSync(path.join(appFolder, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: project, env: { EXPO_PUBLIC_API_URL: 'https://yard.example' } });

  const manifest = read('project/android/app/src/main/AndroidManifest.xml');
  const asked = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(found(manifest, asked), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);

  const plist = read('project/ios/TransloadYard/Info.plist');
  assert.deepEqual(found(plist, /<key>(\w+)UsageDescription<\/key>/g), IOS_PERMISSIONS);
}

try {
  checkPermissions();
  checkBundles();
  console.log('The iOS and Android bundles build, and the native projects ask only for the permissions in use.');
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
