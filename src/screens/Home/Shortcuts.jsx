import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, IconTile, Section, Text, Touchable } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';

const SHORTCUTS = [
  { screenName: 'Customers', icon: 'users', tone: 'accent' },
  { screenName: 'Results', icon: 'clipboard', tone: 'pass' },
  { screenName: 'Tools', icon: 'calculator', tone: 'purple' },
  { screenName: 'Settings', icon: 'settings', tone: 'neutral' },
];

export function Shortcuts() {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <Section title="Go to">
      <View style={tw`flex-row flex-wrap gap-3`}>
        {SHORTCUTS.map(({ screenName, icon, tone }) => (
          <Card key={screenName} style={tw`grow basis-[40%]`}>
            <Touchable
              onPress={() => navigation.navigate(screenName)}
              style={tw`flex-row flex-wrap items-center gap-2 py-2.5 pl-2.5`}
            >
              <IconTile icon={icon} tone={tone} size={38} />
              <Text variant="strong" maxFontSizeMultiplier={1.5}>
                {screenName}
              </Text>
            </Touchable>
          </Card>
        ))}
      </View>
    </Section>
  );
}
