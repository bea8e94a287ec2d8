import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../../context/ColorSchemeProvider';

export function LoadingState() {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center p-6`}>
      <ActivityIndicator aria-label="Loading" size={32} />
    </View>
  );
}
