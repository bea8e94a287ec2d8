import { Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';

/**
 * `unavailable` means that the phone has no camera.
 * @typedef {'granted' | 'undetermined' | 'denied' | 'unavailable'} CameraStatus
 */

/** Android lists no camera until CameraX has initialised. */
export const CAMERA_DISCOVERY_TIMEOUT_MS = 5000;

function hasCamera() {
  return Camera.getAvailableCameraDevices().length > 0;
}

function waitForCameraDiscovery() {
  if (Platform.OS === 'ios' || hasCamera()) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, CAMERA_DISCOVERY_TIMEOUT_MS);
    const subscription = Camera.addCameraDevicesChangedListener(devices => {
      if (devices.length > 0) {
        stopWaiting();
      }
    });

    function stopWaiting() {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

export function createCamera() {
  let cameraDiscovery;
  let wasRequestDenied = false;

  async function isCameraAvailable() {
    cameraDiscovery ??= waitForCameraDiscovery();
    await cameraDiscovery;
    return hasCamera();
  }

  return {
    /**
     * Never prompts. Android reports a permanent denial and a permission that
     * was never requested alike, so there `denied` needs a refused
     * `requestAccess` since the app started.
     * @returns {Promise<CameraStatus>}
     */
    async getStatus() {
      if (!(await isCameraAvailable())) {
        return 'unavailable';
      }
      const permission = Camera.getCameraPermissionStatus();
      if (permission === 'granted') {
        return 'granted';
      }
      const isDenied =
        Platform.OS === 'android'
          ? wasRequestDenied
          : permission !== 'not-determined';
      return isDenied ? 'denied' : 'undetermined';
    },

    /**
     * Prompts if the system still allows it.
     * @returns {Promise<CameraStatus>}
     */
    async requestAccess() {
      if (!(await isCameraAvailable())) {
        return 'unavailable';
      }
      if (Camera.getCameraPermissionStatus() === 'granted') {
        return 'granted';
      }
      wasRequestDenied = (await Camera.requestCameraPermission()) !== 'granted';
      return wasRequestDenied ? 'denied' : 'granted';
    },
  };
}
