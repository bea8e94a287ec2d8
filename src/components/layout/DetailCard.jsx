import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Text } from '../display/Text';
import { Card } from './Card';

/** Lists the entries of `details`, label to text, that have a value. */
export function DetailCard({ details }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-3 p-3.5`}>
      {Object.entries(details)
        .filter(([, text]) => text)
        .map(([label, text]) => (
          <View key={label} style={tw`flex-row gap-4`}>
            <Text color="textSecondary" style={tw`max-w-[70%]`}>
              {label}
            </Text>
            <Text style={tw`flex-1 text-right`}>{text}</Text>
          </View>
        ))}
    </Card>
  );
}
