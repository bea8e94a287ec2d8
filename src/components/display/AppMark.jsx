import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Icon } from './Icon';

export function AppMark({ size }) {
  const { tw } = useTheme();
  return (
    <View
      style={tw`h-[${size}px] w-[${size}px] items-center justify-center rounded-[${
        size * 0.3
      }px] bg-primary`}
    >
      <Icon name="plug" color="onFill" size={size * 0.54} />
    </View>
  );
}
