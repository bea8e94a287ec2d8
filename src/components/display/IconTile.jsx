import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Icon } from './Icon';

/** `tone` is a colour token that has a matching tint. */
export function IconTile({ icon, tone = 'accent', size = 44 }) {
  const { tw } = useTheme();
  return (
    <View
      style={tw`h-[${size}px] w-[${size}px] items-center justify-center rounded-[${
        size * 0.28
      }px] bg-${tone}Tint`}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}
