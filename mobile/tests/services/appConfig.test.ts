import { execSync } from 'node:child_process';
import { beforeAll, describe, expect, it } from 'vitest';
import { colors } from '@/constants/theme';

let config;
let ios;
let androidManifest;

// Introspection runs every config plugin. It does not merge the libraries' own Android manifests.
beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
  });
  config = JSON.parse(output);
  ios = config._internal.modResults.ios;
  androidManifest = config._internal.modResults.android.manifest.manifest;
});

it("uses the theme's colours", () => {
  expect(config).toMatchObject({
    primaryColor: colors.primary,
    backgroundColor: colors.background,
  });
});

describe('iOS', () => {
  it("asks only for the camera, location while in use and the dev client's local network", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('needs no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('runs in the background only to sync', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });
});

describe('Android', () => {
  function listPermissions({ isRemoved }) {
    return androidManifest['uses-permission']
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declares exact alarms and no background location', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('removes the microphone, overlay and storage permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("excludes the app's data from backups and phone-to-phone transfers", () => {
    expect(androidManifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});
