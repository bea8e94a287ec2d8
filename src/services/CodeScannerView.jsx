import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import { CAMERA_DISCOVERY_TIMEOUT_MS } from './camera';

const CODE_TYPES = ['code-39', 'code-128', 'ean-13', 'ean-8', 'qr'];

/**
 * Fills its parent with the back camera's preview and reads barcodes. Mount it
 * only after camera access is granted.
 * @param {object} props
 * @param {boolean} props.isActive The camera runs only while this is true.
 * @param {boolean} props.isTorchOn Ignored when the camera has no torch.
 * @param {(value: string) => void} props.onScan Called once per activation.
 * @param {() => void} props.onUnavailable The camera is missing or has failed.
 */
export function CodeScannerView({
  isActive,
  isTorchOn,
  onScan,
  onUnavailable,
}) {
  const device = useCameraDevice('back');
  const hasScannedRef = useRef(false);
  const reportMissingDevice = useEffectEvent(() => onUnavailable());

  useEffect(() => {
    hasScannedRef.current = false;
  }, [isActive]);

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timer = setTimeout(
      () => reportMissingDevice(),
      CAMERA_DISCOVERY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [device]);

  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    // The library calls this for every frame that holds a code.
    onCodeScanned(codes) {
      const value = codes.find(code => code.value)?.value;
      if (value && isActive && !hasScannedRef.current) {
        hasScannedRef.current = true;
        onScan(value);
      }
    },
  });

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={() => onUnavailable()}
    />
  );
}
