import { execFileSync } from 'node:child_process';

const output = execFileSync(process.execPath, [
  require.resolve('expo/bin/cli'),
  'config',
  '--type',
  'introspect',
  '--json',
]);
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

it('requests only these Android permissions', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

it('describes only these iOS permissions', () => {
  // expo-dev-client adds the local network key, and strips it from a release build.
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

it('has no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('allows background audio on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

it('allows background audio on Android', () => {
  expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
});

it('turns Android backups off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

it('allows no arbitrary HTTP loads on iOS', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
