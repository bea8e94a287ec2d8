import { Camera } from 'react-native-vision-camera';
import {
  CAMERA_DISCOVERY_TIMEOUT_MS,
  createCamera,
} from '../../src/services/camera';
import { setPlatform } from './support/setPlatform';

jest.mock('react-native-vision-camera', () => ({ Camera: {} }));

const BACK_CAMERA = { id: '0', position: 'back' };

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(Camera, {
    addCameraDevicesChangedListener: jest.fn(() => ({ remove() {} })),
    getAvailableCameraDevices: jest.fn(() => [BACK_CAMERA]),
    getCameraPermissionStatus: jest.fn(() => 'granted'),
    requestCameraPermission: jest.fn(),
  });
});

test.each([
  ['ios', 'granted', 'granted'],
  ['ios', 'not-determined', 'undetermined'],
  ['ios', 'denied', 'denied'],
  ['ios', 'restricted', 'denied'],
  ['android', 'granted', 'granted'],
  ['android', 'not-determined', 'undetermined'],
  ['android', 'denied', 'undetermined'],
])(
  'before a request on %s, getStatus maps %s to %s',
  async (platform, permission, expectedStatus) => {
    setPlatform(platform);
    Camera.getCameraPermissionStatus.mockReturnValue(permission);

    expect(await createCamera().getStatus()).toBe(expectedStatus);
    expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
  },
);

test.each(['granted', 'denied'])(
  'requestAccess returns a %s prompt result',
  async result => {
    Camera.getCameraPermissionStatus.mockReturnValue('not-determined');
    Camera.requestCameraPermission.mockResolvedValue(result);

    expect(await createCamera().requestAccess()).toBe(result);
  },
);

test('requestAccess does not prompt without a camera', async () => {
  Camera.getAvailableCameraDevices.mockReturnValue([]);

  expect(await createCamera().requestAccess()).toBe('unavailable');
  expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
});

describe('after a refused request on Android', () => {
  let camera;

  beforeEach(async () => {
    setPlatform('android');
    Camera.getCameraPermissionStatus.mockReturnValue('denied');
    Camera.requestCameraPermission.mockResolvedValue('denied');
    camera = createCamera();
    await camera.requestAccess();
  });

  test('getStatus returns denied', async () => {
    expect(await camera.getStatus()).toBe('denied');
  });

  test('getStatus returns granted once the system settings allow it', async () => {
    Camera.getCameraPermissionStatus.mockReturnValue('granted');

    expect(await camera.getStatus()).toBe('granted');
  });
});

describe('while Android lists no camera', () => {
  beforeEach(() => {
    setPlatform('android');
    Camera.getAvailableCameraDevices.mockReturnValue([]);
  });

  test('getStatus waits through an empty list for CameraX to initialise', async () => {
    const statusPromise = createCamera().getStatus();
    const [emitDevices] = Camera.addCameraDevicesChangedListener.mock.lastCall;

    emitDevices([]);
    await jest.advanceTimersByTimeAsync(CAMERA_DISCOVERY_TIMEOUT_MS - 1);
    Camera.getAvailableCameraDevices.mockReturnValue([BACK_CAMERA]);
    emitDevices([BACK_CAMERA]);

    expect(await statusPromise).toBe('granted');
  });

  test('getStatus returns unavailable after the discovery timeout', async () => {
    const statusPromise = createCamera().getStatus();

    jest.advanceTimersByTime(CAMERA_DISCOVERY_TIMEOUT_MS);

    expect(await statusPromise).toBe('unavailable');
  });
});
