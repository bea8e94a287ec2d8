import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** `bottomInset` is padding that the content has already, and that the keyboard may cover. */
export function KeyboardAvoider({ bottomInset, ...props }) {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      // Edge to edge, Android reports a closed keyboard as one status bar high.
      enabled={Platform.OS === 'ios' || isKeyboardVisible}
      {...props}
    />
  );
}
