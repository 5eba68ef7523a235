// Exports the iOS and Android Hermes bundles and checks them and the app's native configuration.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { formatByteCount } from '@/lib/text';

const OUTPUT_DIRECTORY = '.data/native-export';
const MAX_BUNDLE_BYTE_COUNT = 8_000_000;
const forbiddenSourcePattern =
  /^\/?(dev|test|bench|manager)\/|\/(sql\.js|maplibre-gl|pdfjs-dist)\//;

const expectedAndroidPermissions = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

const expectedIosUsageKeys = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface ManifestElement {
  $: Record<string, string>;
}

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  assert(bundleName, `${directory} has no Hermes bundle`);
  const bundlePath = join(directory, bundleName);

  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  assert(
    sources.some((source) => source.includes('src/adapters/native/')),
    `${bundlePath} has no native adapter`,
  );
  assert.deepEqual(
    sources.filter((source) => forbiddenSourcePattern.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${formatByteCount(size, 'en')}, ${sources.length} modules, none from dev/`,
  );
  assert(size <= MAX_BUNDLE_BYTE_COUNT, `${bundlePath} exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`);
}

function checkNativeConfig(): void {
  const config = JSON.parse(execSync('expo config --type introspect --json', { encoding: 'utf8' }));
  const { android, ios } = config._internal.modResults;

  const { manifest } = android.manifest;
  const permissions = (manifest['uses-permission'] as ManifestElement[])
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), expectedAndroidPermissions);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert(manifest.application[0].$['android:networkSecurityConfig']);

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), expectedIosUsageKeys);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes.sort(), ['fetch', 'location', 'processing']);
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  console.log('Permissions and background modes are as expected');
}

checkNativeConfig();
execSync(`expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`);
['ios', 'android'].forEach(checkBundle);
