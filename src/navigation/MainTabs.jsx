import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CustomersScreen } from '../screens/Customers/CustomersScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Results" component={ResultsScreen} />
      <Tabs.Screen name="Customers" component={CustomersScreen} />
    </Tabs.Navigator>
  );
}
