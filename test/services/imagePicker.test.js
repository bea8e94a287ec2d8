import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from '../../src/services/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  uri: 'file:///tmp/fault%201.png',
  width: 1200,
  height: 1600,
  type: 'image/png',
};
const OPTIONS = { maxDimension: 1600 };
const camera = { requestAccess: jest.fn() };
const imagePicker = createImagePicker(camera);

beforeEach(() => {
  jest.clearAllMocks();
  camera.requestAccess.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
});

test('capturePhoto returns a decoded path with the displayed size', async () => {
  expect(await imagePicker.capturePhoto(OPTIONS)).toEqual({
    path: '/tmp/fault 1.png',
    width: 1200,
    height: 1600,
    mimeType: 'image/png',
  });
});

test('capturePhoto limits both dimensions', async () => {
  await imagePicker.capturePhoto(OPTIONS);

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
  );
});

test('capturePhoto does not open the camera without access', async () => {
  camera.requestAccess.mockResolvedValue('denied');

  await expect(imagePicker.capturePhoto(OPTIONS)).rejects.toThrow('denied');
  expect(launchCamera).not.toHaveBeenCalled();
});

test('pickImage corrects the iOS type image/jpg', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...ASSET, type: 'image/jpg' }],
  });

  expect(await imagePicker.pickImage(OPTIONS)).toMatchObject({
    mimeType: 'image/jpeg',
  });
});

test('pickImage returns null when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage(OPTIONS)).toBeNull();
});

test('pickImage rejects when the result has an errorCode', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(imagePicker.pickImage(OPTIONS)).rejects.toThrow('others');
});
