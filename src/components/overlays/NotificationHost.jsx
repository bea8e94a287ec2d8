import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  useNotifications,
  useNotificationState,
} from '../../context/NotificationProvider';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { DialogFrame } from './DialogFrame';
import { Toast } from './Toast';

/** Layers sheets and dialogs over `children`, and the toast over them all. */
export function NotificationHost({ children }) {
  const { tw } = useTheme();
  const { toast, dialog, hasOverlay } = useNotificationState();
  const { hideToast } = useNotifications();

  return (
    <>
      <Portal.Host>
        <View
          accessibilityElementsHidden={hasOverlay}
          importantForAccessibility={
            hasOverlay ? 'no-hide-descendants' : 'auto'
          }
          collapsable={false}
          style={tw`flex-1`}
        >
          {children}
        </View>
        {dialog && (
          <DialogFrame title={dialog.title} onClose={dialog.close}>
            <Text color="textSecondary" style={tw`mb-2 leading-[22px]`}>
              {dialog.message}
            </Text>
            {dialog.actions.map(({ label, value, variant = 'outline' }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => dialog.close(value)}
              />
            ))}
          </DialogFrame>
        )}
      </Portal.Host>
      {toast && <Toast key={toast.id} {...toast} onHide={hideToast} />}
    </>
  );
}
