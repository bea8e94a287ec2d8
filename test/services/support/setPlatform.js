import { Platform } from 'react-native';

afterEach(() => {
  jest.restoreAllMocks();
});

/** Sets `Platform` for the current test. Jest's default is iOS. */
export function setPlatform(operatingSystem, version) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
