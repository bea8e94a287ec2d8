import { IconButton } from '..';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { Scanner } from './Scanner';

/**
 * Opens the scanner from an IconButton, or from another `Control`. Without camera
 * access it is greyed out, and a press explains why.
 */
export function ScanButton({
  Control = IconButton,
  scannerTitle = 'Scan a label',
  onScan,
  ...props
}) {
  const scanner = useDisclosure();
  const { isBlocked, ensureAccess } = usePermission('camera');

  async function openScanner() {
    if (await ensureAccess()) {
      scanner.open();
    }
  }

  return (
    <>
      <Control
        icon="scan"
        isUnavailable={isBlocked}
        onPress={openScanner}
        {...props}
      />
      {scanner.isOpen && (
        <Scanner title={scannerTitle} onScan={onScan} onClose={scanner.close} />
      )}
    </>
  );
}
