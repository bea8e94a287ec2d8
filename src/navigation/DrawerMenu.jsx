import { useDrawerStatus } from '@react-navigation/drawer';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, ListRow, Text } from '../components';
import { AppMark } from '../components/display/AppMark';
import { useTheme } from '../context/ColorSchemeProvider';
import { formatLastBackup } from '../domain/reminders';
import { useSetting } from '../hooks/useSettings';

const MENU_ITEMS = [
  {
    screenName: 'Retests',
    icon: 'listChecks',
    tone: 'orange',
    title: 'Retests',
    subtitle: 'What is due, room by room',
  },
  {
    screenName: 'DueSites',
    icon: 'calendarClock',
    tone: 'warning',
    title: 'Sites Due',
    subtitle: 'The next 90 days’ visits',
  },
  {
    screenName: 'JobCompletion',
    icon: 'signature',
    tone: 'pass',
    title: 'Job Completion',
    subtitle: 'Signature and certificate',
  },
  {
    screenName: 'Tools',
    icon: 'calculator',
    tone: 'purple',
    title: 'Tools',
    subtitle: 'Calculators, test setups',
  },
  {
    screenName: 'DataTransfer',
    icon: 'transfer',
    tone: 'accent',
    title: 'Data Transfer',
    subtitle: 'Import, export and backup',
  },
  {
    screenName: 'Devices',
    icon: 'bluetooth',
    tone: 'cyan',
    title: 'Devices',
    subtitle: 'Tester and label printer',
  },
  {
    screenName: 'Settings',
    icon: 'settings',
    tone: 'neutral',
    title: 'Settings',
    subtitle: 'IDs, lists, voice and theme',
  },
];

export function DrawerMenu({ navigation }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const lastBackupAt = useSetting('lastBackupAt');

  function openScreen(screenName) {
    navigation.closeDrawer();
    navigation.navigate(screenName);
  }

  return (
    <View
      role="navigation"
      aria-label="Menu"
      aria-hidden={!isOpen}
      style={tw`flex-1`}
    >
      <View
        style={[
          tw`flex-row items-center gap-3 bg-accentTint p-4`,
          { paddingTop: insets.top + 20 },
        ]}
      >
        <AppMark size={52} />
        <View style={tw`flex-1`}>
          <Text variant="heading">Plugmark</Text>
          <Text variant="secondary">{formatLastBackup(lastBackupAt)}</Text>
        </View>
      </View>
      <ScrollView
        contentContainerStyle={[
          tw`gap-2 p-3`,
          { paddingBottom: insets.bottom + 12 },
        ]}
      >
        {MENU_ITEMS.map(({ screenName, ...item }) => (
          <Card key={screenName}>
            <ListRow
              {...item}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => openScreen(screenName)}
              style={tw`pr-1.5 pl-2.5`}
            />
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}
