import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../context/ColorSchemeProvider';
import { DrawerMenu } from './DrawerMenu';
import { MainTabs } from './MainTabs';

const Drawer = createDrawerNavigator();
const DRAWER_WIDTH = 310;
// Leaves a strip to tap for closing the drawer on the narrowest phones.
const MIN_OVERLAY_WIDTH = 44;

const renderDrawerMenu = ({ navigation }) => (
  <DrawerMenu navigation={navigation} />
);

export function MainDrawer() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: Math.min(DRAWER_WIDTH, width - MIN_OVERLAY_WIDTH),
          overflow: 'hidden',
        },
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen name="Tabs" component={MainTabs} />
    </Drawer.Navigator>
  );
}
