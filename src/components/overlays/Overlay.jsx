import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useNotifications } from '../../context/NotificationProvider';
import { useBackButton } from '../../hooks/useBackButton';

/**
 * Draws `children` above the whole app. Android's back button closes it, and so
 * does leaving the screen that opened it. A portal passes new children on one
 * commit late, so a text field's state must be inside `children`.
 */
export function Overlay({ onClose, children }) {
  const navigation = useContext(NavigationContext);
  const closeOverlay = useEffectEvent(() => onClose());
  const { registerOverlay } = useNotifications();
  useEffect(registerOverlay, [registerOverlay]);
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
