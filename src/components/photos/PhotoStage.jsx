import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { fitImageSize } from '../../domain/arrows';

/** Calls `children(size)` with the largest size at which `photo` fits. */
export function PhotoStage({ photo, children }) {
  const { tw } = useTheme();
  const [bounds, setBounds] = useState(null);
  return (
    <View
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      style={tw`flex-1 items-center justify-center`}
    >
      {bounds && children(fitImageSize(photo, bounds))}
    </View>
  );
}
