import { Button } from '..';
import { useNotifications } from '../../context/NotificationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { RecipientSheet } from './RecipientSheet';

// Only iOS can report that a message was sent.
const RESULT_MESSAGES = {
  sent: 'Email sent',
  saved: 'Email saved as a draft',
  opened: 'Opened in your mail app',
  shared: 'Handed to the app you chose',
};

/** Asks for an address if `customer` has none. `onSend(recipient)` runs a mail command. */
export function EmailButton({ customer, onSend, ...props }) {
  const { showToast } = useNotifications();
  const recipientSheet = useDisclosure();

  async function sendEmail(recipient) {
    const { data: result } = await onSend(recipient);
    if (result in RESULT_MESSAGES) {
      showToast(RESULT_MESSAGES[result]);
    }
  }

  return (
    <>
      <Button
        icon="mail"
        onPress={() =>
          customer.email ? sendEmail(customer.email) : recipientSheet.open()
        }
        {...props}
      />
      {recipientSheet.isOpen && (
        <RecipientSheet
          customer={customer}
          onSend={sendEmail}
          onClose={recipientSheet.close}
        />
      )}
    </>
  );
}
