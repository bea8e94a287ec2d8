import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useNotifications } from '../../context/NotificationProvider';
import { useServices } from '../../context/ServicesProvider';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { FullScreenOverlay } from '../overlays/FullScreenOverlay';

const CORNER_CLASSES = [
  'top-0 left-0 rounded-tl-3xl border-t-4 border-l-4',
  'top-0 right-0 rounded-tr-3xl border-t-4 border-r-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

export function Scanner({ title, onScan, onClose }) {
  const { tw } = useTheme();
  const { CodeScannerView, system } = useServices();
  const { showToast } = useNotifications();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function acceptValue(value) {
    system.vibrate();
    onClose();
    onScan(value.trim());
  }

  function reportUnavailable() {
    onClose();
    showToast('The camera did not start', {
      tone: 'fail',
      message: 'Type the code instead.',
    });
  }

  return (
    <FullScreenOverlay
      title={title}
      onClose={onClose}
      rightAction={
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'torchOff' : 'torch'}
          label="Torch"
          color="onFill"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      background={
        <View style={tw`absolute inset-0`}>
          <CodeScannerView
            isActive={isAppActive}
            isTorchOn={isTorchOn}
            onScan={acceptValue}
            onUnavailable={reportUnavailable}
          />
          <View
            style={tw`pointer-events-none absolute inset-0 items-center justify-center`}
          >
            <View style={tw`h-56 w-68`}>
              {CORNER_CLASSES.map(classes => (
                <View
                  key={classes}
                  style={tw.style('absolute h-12 w-12 border-onFill', classes)}
                />
              ))}
            </View>
          </View>
        </View>
      }
    >
      <View style={tw`m-4 gap-3 rounded-3xl bg-scrim p-4`}>
        <Text color="onFill" style={tw`text-center`}>
          Hold the barcode or QR code in the frame
        </Text>
        <Button variant="outline" label="Type it instead" onPress={onClose} />
      </View>
    </FullScreenOverlay>
  );
}
