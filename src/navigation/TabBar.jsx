import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useTheme } from '../context/ColorSchemeProvider';
import { useStartTest } from '../hooks/useStartTest';

const TABS = [
  { screenName: 'Home', icon: 'dashboard', label: 'Home' },
  { screenName: 'NewTest', icon: 'plug', label: 'New Test' },
  { screenName: 'Results', icon: 'clipboard', label: 'Results' },
  { screenName: 'Customers', icon: 'users', label: 'Customers' },
];

/** New Test opens above the tabs, where its own buttons take the bar's position. */
export function TabBar({ state, navigation, insets }) {
  const { tw, colors } = useTheme();
  const startTest = useStartTest();

  return (
    <View
      role="tablist"
      style={[
        tw`flex-row rounded-t-2xl bg-card`,
        {
          paddingBottom: insets.bottom,
          boxShadow: `0 -2px 10px ${colors.shadow}`,
        },
      ]}
    >
      {TABS.map(({ screenName, icon, label }) => {
        const isSelected = state.routes[state.index].name === screenName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={screenName}
            role="tab"
            aria-selected={isSelected}
            onPress={() =>
              screenName === 'NewTest'
                ? startTest(screenName)
                : navigation.navigate(screenName, undefined, { merge: true })
            }
            style={tw`min-h-15 flex-1 items-center justify-center gap-0.5`}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
