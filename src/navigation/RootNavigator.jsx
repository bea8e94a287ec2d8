import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useTheme } from '../context/ColorSchemeProvider';
import { DETAIL_SCREENS } from './detailScreens';
import { MainDrawer } from './MainDrawer';

const Stack = createNativeStackNavigator();
// From iOS 26 a back swipe can start anywhere, such as in a signature.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Reopens an interrupted test or edit above Home, unless it may have caused a crash. */
function createInitialState({ startup, testDrafts }) {
  if (startup.hasRecovered) {
    return undefined;
  }
  const names = [
    'Main',
    testDrafts.new?.isEdited && 'NewTest',
    testDrafts.edit?.isEdited && 'EditTest',
  ];
  return { routes: names.filter(Boolean).map(name => ({ name })) };
}

export function RootNavigator() {
  const { navigationTheme } = useTheme();
  const store = useStore();
  const [initialState] = useState(() => createInitialState(store.getState()));

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Main" component={MainDrawer} />
        {Object.entries(DETAIL_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
