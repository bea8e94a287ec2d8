import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../../context/ColorSchemeProvider';

// Most reads finish sooner, and a spinner for them would only flicker.
const SPINNER_DELAY_MS = 400;

export function LoadingState() {
  const { tw } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsSpinnerVisible(true),
      SPINNER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={tw`grow items-center justify-center p-6`}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" size={32} />}
    </View>
  );
}
