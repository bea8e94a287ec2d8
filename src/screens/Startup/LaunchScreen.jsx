import { View } from 'react-native';
import { AppMark } from '../../components/display/AppMark';
import { useTheme } from '../../context/ColorSchemeProvider';

export function LaunchScreen() {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening your records"
      style={tw`flex-1 items-center justify-center bg-background`}
    >
      <AppMark size={96} />
    </View>
  );
}
