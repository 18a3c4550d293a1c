import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

/** What the config plugins would write into this platform's native project. */
function introspect() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execFileSync(process.execPath, command, { cwd: join(__dirname, '../..'), env }));
  return config._internal.modResults[Platform.OS];
}

if (Platform.OS === 'ios')
  test('iOS gets the scene life cycle, the link scheme, HTTPS alone, one permission text and no push', () => {
    const { infoPlist, entitlements } = introspect();
    expect(infoPlist).toMatchObject({
      UIApplicationSceneManifest: {
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
        },
      },
      CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining(['backoffice']) }],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      UIUserInterfaceStyle: 'Light',
    });
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(entitlements).toEqual({});
  });
else
  test('Android gets the light style, the link scheme, no backup, and no camera, microphone or push', () => {
    const { manifest, strings } = introspect();
    const { application, 'uses-permission': permissions } = manifest.manifest;
    const namesWhere = (isRemoved) =>
      permissions
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(namesWhere(false)).toEqual(['INTERNET', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']);
    expect(namesWhere(true)).toEqual(expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'RECEIVE']));
    expect(application[0].$['android:allowBackup']).toBe('false');
    expect(application[0].$['android:usesCleartextTraffic']).toBeUndefined();
    expect(application[0].activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': 'backoffice' } }] }),
    );
    expect(strings.resources.string.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style')._).toBe('light');
  });
