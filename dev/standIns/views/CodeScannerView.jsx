import { useEffect } from 'react';
import { TextInput, View } from 'react-native';
import tw from 'twrnc';

/** Reads the simulator's 'scan' events, or a value typed into the view. */
export function CodeScannerView({ isActive, isTorchOn, onScan, events }) {
  useEffect(
    () => (isActive ? events.addListener('scan', onScan) : undefined),
    [events, isActive, onScan],
  );

  return (
    <View
      style={tw.style(
        'flex-1 items-center justify-center',
        isTorchOn ? 'bg-stone-500' : 'bg-stone-700',
      )}
    >
      <TextInput
        aria-label="Simulated barcode"
        placeholder="Type a code, then Enter"
        placeholderTextColor={tw.color('stone-600')}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        style={tw`h-12 w-52 rounded bg-white text-center text-base`}
      />
    </View>
  );
}
