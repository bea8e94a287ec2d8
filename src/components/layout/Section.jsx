import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Text } from '../display/Text';

export function SectionLabel({ children }) {
  const { tw } = useTheme();
  return (
    <Text role="heading" variant="section" style={tw`mx-1 mt-1.5 mb-0.5`}>
      {children}
    </Text>
  );
}

export function Section({ title, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}
