// Fails if the evaluated native configuration has a backup, capability or permission too many.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

const config = JSON.parse(execSync('expo config --type introspect --json', { encoding: 'utf8' }));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

assert.deepEqual(entitlements, {});
assert.equal(infoPlist.UIBackgroundModes, undefined);
assert.deepEqual(
  Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
  ['NSUserTrackingUsageDescription'],
);

const application: ManifestElement = manifest.application[0];
assert.equal(application.$['android:allowBackup'], 'false');
assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');

const permissions: ManifestElement[] = manifest['uses-permission'];
const requestedPermissions = permissions
  .filter((permission) => permission.$['tools:node'] !== 'remove')
  .map((permission) => permission.$['android:name']);
assert.deepEqual(requestedPermissions.sort(), [
  'android.permission.INTERNET',
  'com.google.android.gms.permission.AD_ID',
]);

console.log('Native configuration: no cloud backup, push, background mode or unused permission');
