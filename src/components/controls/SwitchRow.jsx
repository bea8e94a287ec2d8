import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { ListRow } from '../layout/ListRow';

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...props }) {
  const { tw } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View
          style={tw.style(
            'w-13 rounded-full p-[3px]',
            value ? 'items-end bg-primary' : 'bg-inputBorder',
          )}
        >
          <View style={tw`h-6 w-6 rounded-full bg-onFill`} />
        </View>
      }
      {...props}
    />
  );
}
