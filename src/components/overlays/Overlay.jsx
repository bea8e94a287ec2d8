import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackButton } from '../../hooks/useBackButton';

/**
 * Draws `children` above the whole app. Android's back button closes it, and so
 * does leaving the screen that opened it.
 */
export function Overlay({ onClose, children }) {
  const navigation = useContext(NavigationContext);
  const closeOverlay = useEffectEvent(() => onClose());
  useBackButton(onClose);
  useEffect(
    () => navigation?.addListener('blur', () => closeOverlay()),
    [navigation],
  );
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // A portal mounts its children at the root, outside the screen's context.
  return (
    <Portal>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Portal>
  );
}
