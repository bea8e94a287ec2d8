import { CodeScannerView } from './CodeScannerView';
import { DatePicker } from './DatePicker';
import { SignaturePad } from './SignaturePad';

/** Stand-ins for the services that are native views. */
export function createViewStandIns({ simulator, host }) {
  return {
    initialSafeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
    DatePicker,
    CodeScannerView: props => (
      <CodeScannerView {...props} events={simulator.events} />
    ),
    SignaturePad: props => (
      <SignaturePad {...props} rasterizeSvg={host.rasterizeSvg} />
    ),
  };
}
