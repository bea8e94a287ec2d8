import { createContext, useContext, useMemo, useState } from 'react';

const ActionsContext = createContext(null);
const StateContext = createContext(null);

function createActions(setToast, setDialogs, setOverlayCount) {
  /** Resolves to the chosen action's `value`, or null when dismissed. */
  function showDialog({ title, message, actions }) {
    return new Promise(resolve => {
      const dialog = {
        title,
        message,
        actions,
        close(value) {
          setDialogs(dialogs => dialogs.filter(other => other !== dialog));
          resolve(value ?? null);
        },
      };
      setDialogs(dialogs => [...dialogs, dialog]);
    });
  }

  async function confirmAction({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
  }) {
    const actions = [
      {
        label: confirmLabel,
        value: true,
        variant: isDestructive ? 'danger' : 'primary',
      },
      { label: cancelLabel },
    ];
    return (await showDialog({ title, message, actions })) === true;
  }

  /** Counts a sheet or dialog as open until the returned function is called. */
  function registerOverlay() {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }

  return {
    registerOverlay,
    showDialog,
    confirmAction,
    showToast: (title, { message, tone = 'pass' } = {}) =>
      setToast(previousToast => ({
        id: (previousToast?.id ?? 0) + 1,
        title,
        message,
        tone,
      })),
    hideToast: title =>
      setToast(toast => (toast?.title === title ? null : toast)),
  };
}

/** Holds the toast and the dialogs that NotificationHost draws. */
export function NotificationProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialogs, setDialogs] = useState([]);
  const [overlayCount, setOverlayCount] = useState(0);
  const actions = useMemo(
    () => createActions(setToast, setDialogs, setOverlayCount),
    [],
  );

  return (
    <ActionsContext value={actions}>
      <StateContext
        value={{ toast, dialog: dialogs[0], hasOverlay: overlayCount > 0 }}
      >
        {children}
      </StateContext>
    </ActionsContext>
  );
}

export function useNotifications() {
  return useContext(ActionsContext);
}

export function useNotificationState() {
  return useContext(StateContext);
}
