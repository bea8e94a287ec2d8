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
  const { toast, dialog } = useNotificationState();
  const { hideToast } = useNotifications();

  return (
    <>
      <Portal.Host>
        {children}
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
