import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { convertUriToPath } from './fileUri';

/**
 * `path` is a temporary file that the caller moves. `width` and `height` are
 * the displayed size in pixels, and neither exceeds `maxDimension`.
 * @typedef {object} PickedImage
 * @property {string} path
 * @property {number} width
 * @property {number} height
 * @property {string} mimeType
 */

// A value below 1 also makes iOS convert HEIC to JPEG.
const JPEG_QUALITY = 0.8;

async function requestImage(launchPicker, maxDimension) {
  const { assets, didCancel, errorCode, errorMessage } = await launchPicker({
    mediaType: 'photo',
    maxWidth: maxDimension,
    maxHeight: maxDimension,
    quality: JPEG_QUALITY,
    presentationStyle: 'fullScreen',
  });
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new Error(`Image picker failed: ${errorMessage ?? errorCode}`);
  }
  const [{ uri, width, height, type }] = assets;
  return {
    path: convertUriToPath(uri),
    width,
    height,
    // iOS builds the type from the file extension.
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
  };
}

export function createImagePicker(camera) {
  return {
    /**
     * Rejects without camera access. Android may end the process while the
     * camera is open, so persist unsaved input first.
     * @returns {Promise<?PickedImage>} Null when cancelled.
     */
    async capturePhoto({ maxDimension }) {
      // The library does not request the permission on either platform.
      const status = await camera.requestAccess();
      if (status !== 'granted') {
        throw new Error(`Camera status must be granted, received ${status}`);
      }
      return requestImage(launchCamera, maxDimension);
    },

    /** @returns {Promise<?PickedImage>} Null when cancelled. */
    pickImage({ maxDimension }) {
      return requestImage(launchImageLibrary, maxDimension);
    },
  };
}
