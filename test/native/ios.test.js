import fs from 'node:fs';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import {
  listFontFileNames,
  readPlist,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

const ASSET_DIRECTORY = resolveProjectPath('ios/Plugmark/Images.xcassets');
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;
const USAGE_DESCRIPTION_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = readPlist('ios/Plugmark/Info.plist');
const podfile = readProjectFile('ios/Podfile');
const xcodeProject = readProjectFile('ios/Plugmark.xcodeproj/project.pbxproj');

function listBuildSettingValues(settingName) {
  const matches = xcodeProject.matchAll(
    new RegExp(`${settingName} = "?([^";]+)`, 'g'),
  );
  return [...new Set(Array.from(matches, ([, value]) => value))];
}

describe('Info.plist', () => {
  test('has only the usage descriptions that the linked libraries need', () => {
    const keys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test.each(USAGE_DESCRIPTION_KEYS)('%s is a sentence', key => {
    expect(infoPlist[key]).toMatch(/^Plugmark .+\.$/);
  });

  test('allows cleartext HTTP on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('exposes Documents for copying by cable', () => {
    expect(infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: true,
      UIFileSharingEnabled: true,
    });
  });

  test('names the scene delegate', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test('names launch screen assets that exist', () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

    expect(fs.readdirSync(ASSET_DIRECTORY)).toEqual(
      expect.arrayContaining([
        `${UIColorName}.colorset`,
        `${UIImageName}.imageset`,
      ]),
    );
  });

  test('registers every font file', () => {
    expect(infoPlist.UIAppFonts).toEqual(listFontFileNames());
  });
});

describe('Xcode project', () => {
  test.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'com.plugmark.app'],
    ['MARKETING_VERSION', packageConfig.version],
    ['IPHONEOS_DEPLOYMENT_TARGET', '15.5'],
  ])('sets %s to %s in every configuration', (settingName, expectedValue) => {
    expect(listBuildSettingValues(settingName)).toEqual([expectedValue]);
  });

  test('compiles the scene delegate', () => {
    expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
  });

  test('references the fonts in src/assets', () => {
    expect(xcodeProject).toContain('path = ../src/assets/fonts;');
  });

  test.each(listFontFileNames())('copies %s into the app', fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  });
});

test.each([
  "ios_deployment_target = '15.5'",
  '$VCEnableLocation = false',
  '$VCEnableFrameProcessors = false',
])('the Podfile sets %s', assignment => {
  expect(podfile.split('\n')).toContain(assignment);
});

test('the scene delegate starts the component that app.json names', () => {
  expect(readProjectFile('ios/Plugmark/SceneDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test('the app icon has no alpha channel', () => {
  const png = fs.readFileSync(
    `${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
