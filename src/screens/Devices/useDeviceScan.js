import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesProvider';
import { scanForDevices } from '../../devices/scanForDevices';

const createScanState = () => ({
  controller: new AbortController(),
  isScanning: true,
  devices: [],
  error: null,
});

/** Scans from mounting until the scan times out, is stopped or unmounts. */
export function useDeviceScan(deviceKind) {
  const { bluetooth } = useServices();
  const [{ controller, ...scan }, setScan] = useState(createScanState);

  useEffect(() => {
    const updateScan = changes =>
      setScan(state =>
        state.controller === controller ? { ...state, ...changes } : state,
      );
    scanForDevices(bluetooth, {
      deviceKind,
      signal: controller.signal,
      onChange: devices => updateScan({ devices }),
    })
      .catch(error => updateScan({ error }))
      .finally(() => updateScan({ isScanning: false }));
    return () => controller.abort();
  }, [bluetooth, controller, deviceKind]);

  return {
    ...scan,
    stop: () => controller.abort(),
    restart: () => setScan(createScanState()),
  };
}
