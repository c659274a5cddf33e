import { Platform } from 'react-native';
import english from '../../locales/en.json';
import japanese from '../../locales/ja.json';
import packageJson from '../../package.json';
import { runExpoCli } from '../../scripts/expoCli';

const config = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json']));
const { ios, android } = config._internal.modResults;

test('the app has the version of the package', () => {
  expect(config.version).toBe(packageJson.version);
});

if (Platform.OS === 'ios') {
  describe('Info.plist', () => {
    const { infoPlist } = ios;
    const permissionKeys = ['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'];

    test('declares only the microphone and the photo library', () => {
      // expo-dev-client adds the local network, and strips it from release builds.
      const keys = Object.keys(infoPlist).filter(
        (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
      );
      expect(keys.sort()).toEqual(permissionKeys);
    });

    test.each(['CFBundleDisplayName', ...permissionKeys])('has %s in both languages', (key) => {
      expect(infoPlist[key]).toBe(english.ios[key]);
      expect(japanese.ios[key]).toMatch(/\p{Script=Hiragana}/u);
    });

    test('declares no background mode', () => {
      expect(infoPlist.UIBackgroundModes).toBeUndefined();
    });

    test('allows split view, which needs all four orientations', () => {
      expect(infoPlist.UIRequiresFullScreen).toBe(false);
      expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    });

    test('adopts the scene life cycle', () => {
      expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
    });

    test('follows the system appearance', () => {
      expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    });

    test('includes the key-value store in device backups', () => {
      expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    });

    test('requires HTTPS', () => {
      expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    });
  });

  test('the privacy manifest declares anonymous crash data and no tracking', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
          NSPrivacyCollectedDataTypeLinked: false,
        },
      ],
    });
  });
} else {
  describe('AndroidManifest.xml', () => {
    const { manifest } = android.manifest;
    const [application] = manifest.application;
    const activity = application.activity[0].$;

    function listPermissions(mergeRule?: string) {
      return manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] === mergeRule)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();
    }

    test('requests only the permissions that the app uses', () => {
      expect(listPermissions()).toEqual([
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'RECORD_AUDIO',
        'VIBRATE',
      ]);
    });

    test('removes the sensitive permissions that libraries add', () => {
      expect(listPermissions('remove')).toEqual([
        'CAMERA',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    test('declares no background service', () => {
      expect(application.service).toBeUndefined();
    });

    test('turns automatic backup off', () => {
      expect(application.$['android:allowBackup']).toBe('false');
    });

    test('allows split screen in any orientation', () => {
      expect(activity['android:screenOrientation']).toBe('unspecified');
      expect(activity['android:resizeableActivity']).not.toBe('false');
    });

    test.each(['screenSize', 'smallestScreenSize', 'keyboard', 'navigation', 'uiMode'])(
      'keeps the activity through a change of %s',
      (change) => {
        expect(activity['android:configChanges'].split('|')).toContain(change);
      },
    );
  });

  test('the app follows the system appearance', () => {
    const style = android.strings.resources.string.find(
      ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
    );
    expect(style._).toBe('automatic');
  });

  test('the key-value store may grow to a gigabyte', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });
}
