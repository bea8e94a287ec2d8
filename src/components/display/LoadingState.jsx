import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';

export function LoadingState() {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`grow items-center justify-center p-6`}>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.accent}
      />
    </View>
  );
}
