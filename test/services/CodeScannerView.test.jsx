import { render, screen } from '@testing-library/react-native';
import { useCameraDevice } from 'react-native-vision-camera';
import { CAMERA_DISCOVERY_TIMEOUT_MS } from '../../src/services/camera';
import { CodeScannerView } from '../../src/services/CodeScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));

const callbacks = { onScan: jest.fn(), onUnavailable: jest.fn() };

function emitFrame(...values) {
  screen.root.props.codeScanner.onCodeScanned(values.map(value => ({ value })));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ hasTorch: true });
});

test('reads Code 39, Code 128, EAN and QR', () => {
  render(<CodeScannerView isActive {...callbacks} />);

  expect(screen.root.props.codeScanner.codeTypes).toEqual([
    'code-39',
    'code-128',
    'ean-13',
    'ean-8',
    'qr',
  ]);
});

test('reports only the first frame of an activation', () => {
  render(<CodeScannerView isActive {...callbacks} />);

  emitFrame('AB0007');
  emitFrame('AB0008');

  expect(callbacks.onScan.mock.calls).toEqual([['AB0007']]);
});

test('reports another value after it is reactivated', () => {
  render(<CodeScannerView isActive {...callbacks} />);
  emitFrame('AB0007');

  screen.rerender(<CodeScannerView isActive={false} {...callbacks} />);
  screen.rerender(<CodeScannerView isActive {...callbacks} />);
  emitFrame('AB0008');

  expect(callbacks.onScan).toHaveBeenLastCalledWith('AB0008');
});

test('ignores a frame that arrives while inactive', () => {
  render(<CodeScannerView isActive={false} {...callbacks} />);

  emitFrame('AB0007');

  expect(callbacks.onScan).not.toHaveBeenCalled();
});

test('skips a code that was not decoded', () => {
  render(<CodeScannerView isActive {...callbacks} />);

  emitFrame(undefined);
  emitFrame(undefined, 'AB0007');

  expect(callbacks.onScan.mock.calls).toEqual([['AB0007']]);
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('isTorchOn with hasTorch %s turns the torch %s', (hasTorch, expected) => {
  useCameraDevice.mockReturnValue({ hasTorch });

  render(<CodeScannerView isActive isTorchOn {...callbacks} />);

  expect(screen.root.props.torch).toBe(expected);
});

test('calls onUnavailable when the camera fails', () => {
  render(<CodeScannerView isActive {...callbacks} />);

  screen.root.props.onError(new Error('device/camera-already-in-use'));

  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
});

test('calls onUnavailable when no camera appears', () => {
  useCameraDevice.mockReturnValue(undefined);
  render(<CodeScannerView isActive {...callbacks} />);

  jest.advanceTimersByTime(CAMERA_DISCOVERY_TIMEOUT_MS);

  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
});

test('does not call onUnavailable when a camera appears late', () => {
  useCameraDevice.mockReturnValueOnce(undefined);
  render(<CodeScannerView isActive {...callbacks} />);

  screen.rerender(<CodeScannerView isActive {...callbacks} />);
  jest.advanceTimersByTime(CAMERA_DISCOVERY_TIMEOUT_MS);

  expect(callbacks.onUnavailable).not.toHaveBeenCalled();
});
