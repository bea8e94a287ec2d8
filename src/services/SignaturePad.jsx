import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

const PNG_DATA_URL_PREFIX = 'data:image/png;base64,';
const READ_TIMEOUT_MS = 5000;

function createPageCss(backgroundColor) {
  return `
    .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
      background-color: ${backgroundColor};
      border: none;
      border-radius: 0;
      box-shadow: none;
    }
    .m-signature-pad--footer { display: none; }
  `;
}

/**
 * @typedef {object} SignaturePadHandle
 * @property {() => void} clear Synchronous.
 * @property {() => Promise<?string>} readSignature Returns a base64 PNG, or
 *   null when the pad is empty. The PNG's background can be transparent, so
 *   display it on `backgroundColor`.
 */

/**
 * A drawing surface that fills its parent. Changing a colour erases it.
 * @param {object} props
 * @param {{current: ?SignaturePadHandle}} props.ref
 * @param {string} props.inkColor
 * @param {string} props.backgroundColor
 * @param {() => void} [props.onStrokeStart] A scrolling parent must stop
 *   scrolling from this call until `onStrokeEnd`.
 * @param {() => void} [props.onStrokeEnd]
 */
export function SignaturePad({
  ref,
  inkColor,
  backgroundColor,
  onStrokeStart,
  onStrokeEnd,
}) {
  const canvasRef = useRef(null);
  const hasStrokeRef = useRef(false);
  const readCallbacksRef = useRef([]);

  useImperativeHandle(ref, () => ({
    clear() {
      hasStrokeRef.current = false;
      canvasRef.current.clearSignature();
    },

    async readSignature() {
      // The WebView does not answer before its page has loaded.
      if (!hasStrokeRef.current) {
        return null;
      }
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(
            new Error(`readSignature timed out after ${READ_TIMEOUT_MS} ms`),
          );
        }, READ_TIMEOUT_MS);
        readCallbacksRef.current.push(base64 => {
          clearTimeout(timer);
          resolve(base64);
        });
        canvasRef.current.readSignature();
      });
    },
  }));

  function handleStrokeStart() {
    hasStrokeRef.current = true;
    onStrokeStart?.();
  }

  function resolveReads(base64) {
    readCallbacksRef.current.splice(0).forEach(callback => callback(base64));
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={inkColor}
      backgroundColor={backgroundColor}
      webStyle={createPageCss(backgroundColor)}
      // Keeps an Android ScrollView from intercepting the stroke.
      nestedScrollEnabled
      onBegin={handleStrokeStart}
      onEnd={onStrokeEnd}
      onOK={dataUrl => resolveReads(dataUrl.replace(PNG_DATA_URL_PREFIX, ''))}
      onEmpty={() => resolveReads(null)}
    />
  );
}
