import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SignaturePad } from '../../src/services/SignaturePad';

// The signature library's real JavaScript runs over this WebView.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const padRef = createRef();
const injectJavaScript = jest.fn();
const onStrokeStart = jest.fn();
const onStrokeEnd = jest.fn();

function getWebViewProps() {
  return screen.UNSAFE_getByType('WebView').props;
}

function postPageMessage(data) {
  getWebViewProps().onMessage({ nativeEvent: { data } });
}

function drawStroke() {
  postPageMessage('BEGIN');
  postPageMessage('END');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(
    <SignaturePad
      ref={padRef}
      inkColor="black"
      backgroundColor="white"
      onStrokeStart={onStrokeStart}
      onStrokeEnd={onStrokeEnd}
    />,
    { createNodeMock: () => ({ injectJavaScript }) },
  );
});

test("the page hides the library's buttons", () => {
  expect(getWebViewProps().source.html).toContain(
    '.m-signature-pad--footer { display: none; }',
  );
});

test('a stroke reports its start and end', () => {
  drawStroke();

  expect(onStrokeStart).toHaveBeenCalledTimes(1);
  expect(onStrokeEnd).toHaveBeenCalledTimes(1);
});

test('readSignature returns base64 without the data URL prefix', async () => {
  drawStroke();
  const signaturePromise = padRef.current.readSignature();

  postPageMessage('data:image/png;base64,iVBORw0K');

  expect(await signaturePromise).toBe('iVBORw0K');
});

test('readSignature returns null before the page has loaded', async () => {
  expect(await padRef.current.readSignature()).toBeNull();
});

test('readSignature returns null when a reloaded page is empty', async () => {
  drawStroke();
  const signaturePromise = padRef.current.readSignature();

  postPageMessage('EMPTY');

  expect(await signaturePromise).toBeNull();
});

test('readSignature rejects when the page does not answer', async () => {
  drawStroke();
  const signaturePromise = padRef.current.readSignature();

  jest.runOnlyPendingTimers();

  await expect(signaturePromise).rejects.toThrow('timed out');
});

test('clear empties the pad', async () => {
  drawStroke();

  padRef.current.clear();

  expect(injectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
  expect(await padRef.current.readSignature()).toBeNull();
});
