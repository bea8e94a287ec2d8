import fs from 'node:fs';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import {
  listFontFileNames,
  readAndroidXml,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function readManifest(relativePath) {
  return readAndroidXml(relativePath).manifest[0];
}

/** A library that has AndroidManifestNew.xml builds with that file. */
function readLibraryManifests() {
  return Object.keys(packageConfig.dependencies)
    .map(name =>
      [
        `node_modules/${name}/android/src/main/AndroidManifestNew.xml`,
        `node_modules/${name}/android/src/main/AndroidManifest.xml`,
        `node_modules/${name}/platforms/android/src/main/AndroidManifest.xml`,
      ].find(candidate => fs.existsSync(resolveProjectPath(candidate))),
    )
    .filter(Boolean)
    .map(readManifest);
}

function getName(element) {
  return element.name.split('.').at(-1);
}

function isRemoved(element) {
  return element.node === 'remove';
}

const manifest = readManifest(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = manifest.application;
const permissions = manifest['uses-permission'];
const appGradle = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(
  `${MAIN_DIRECTORY}/java/com/plugmark/app/MainActivity.kt`,
);

describe('AndroidManifest.xml', () => {
  test('requests only the permissions in use, up to the API level that needs them', () => {
    const maxSdkVersions = Object.fromEntries(
      permissions
        .filter(permission => !isRemoved(permission))
        .map(permission => [
          getName(permission),
          permission.maxSdkVersion ?? null,
        ]),
    );

    expect(maxSdkVersions).toEqual({
      ACCESS_COARSE_LOCATION: '30',
      ACCESS_FINE_LOCATION: '30',
      BLUETOOTH: '30',
      BLUETOOTH_ADMIN: '30',
      BLUETOOTH_CONNECT: null,
      BLUETOOTH_SCAN: null,
      CAMERA: null,
      INTERNET: null,
      READ_CALENDAR: null,
      VIBRATE: null,
      WRITE_CALENDAR: null,
    });
  });

  test('requests or removes every permission that a library declares', () => {
    const libraryPermissions = readLibraryManifests().flatMap(
      library => library['uses-permission'] ?? [],
    );

    expect(libraryPermissions).not.toHaveLength(0);
    expect(permissions.map(getName)).toEqual(
      expect.arrayContaining(libraryPermissions.map(getName)),
    );
  });

  test('declares that a Bluetooth scan does not derive location', () => {
    expect(permissions).toContainEqual({
      name: 'android.permission.BLUETOOTH_SCAN',
      usesPermissionFlags: 'neverForLocation',
    });
  });

  test.each([
    'camera',
    'camera.autofocus',
    'bluetooth',
    'bluetooth_le',
    'location',
  ])('does not require %s hardware', feature => {
    expect(manifest['uses-feature']).toContainEqual({
      name: `android.hardware.${feature}`,
      required: 'false',
    });
  });

  test('makes speech engines and mail apps visible', () => {
    expect(manifest.queries[0].intent).toEqual([
      { action: [{ name: 'android.intent.action.TTS_SERVICE' }] },
      {
        action: [{ name: 'android.intent.action.VIEW' }],
        data: [{ scheme: 'mailto' }],
      },
    ]);
  });

  test('leaves one provider for each authority', () => {
    const removedNames = application.provider.filter(isRemoved).map(getName);
    const authorities = readLibraryManifests()
      .flatMap(library => library.application?.[0].provider ?? [])
      .filter(provider => !removedNames.includes(getName(provider)))
      .map(provider => provider.authorities);

    expect(authorities).not.toHaveLength(0);
    expect(authorities).toEqual([...new Set(authorities)]);
  });

  test('allows cleartext HTTP in release builds', () => {
    expect(application.usesCleartextTraffic).toBe('true');
  });
});

describe('MainActivity', () => {
  test('starts the component that app.json names', () => {
    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${appConfig.name}"`,
    );
  });

  test('sets the react-native-screens fragment factory before super.onCreate', () => {
    expect(mainActivity).toMatch(
      /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});

describe('Gradle', () => {
  test('sets the application ID', () => {
    expect(appGradle).toContain('applicationId "com.plugmark.app"');
  });

  test('has the version in package.json', () => {
    expect(appGradle).toContain(`versionName "${packageConfig.version}"`);
  });

  test('signs only the debug build with the debug key', () => {
    expect(appGradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  });

  test('packages the four Inter files under assets/fonts', () => {
    const [, assetDirectory] = appGradle.match(/assets\.srcDir "(.+)"/);

    expect(listFontFileNames(`android/app/${assetDirectory}/fonts`)).toEqual([
      'Inter-Bold.ttf',
      'Inter-Medium.ttf',
      'Inter-Regular.ttf',
      'Inter-SemiBold.ttf',
    ]);
  });

  test.each([
    'VisionCamera_enableCodeScanner=true',
    'VisionCamera_enableFrameProcessors=false',
    'edgeToEdgeEnabled=true',
  ])('sets %s', property => {
    expect(readProjectFile('android/gradle.properties').split('\n')).toContain(
      property,
    );
  });
});

test.each([
  ['values', '#F3F4F6'],
  ['values-night', '#111827'],
])('the launch background in %s is %s', (directory, expectedColor) => {
  const { resources } = readAndroidXml(
    `${MAIN_DIRECTORY}/res/${directory}/colors.xml`,
  );

  expect(resources[0].color).toContainEqual({
    name: 'launch_background',
    '#text': expectedColor,
  });
});
