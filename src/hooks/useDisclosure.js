import { useCallback, useState } from 'react';

/** The open state of a sheet or overlay, with the `value` it was opened for. */
export function useDisclosure() {
  const [state, setState] = useState(null);
  return {
    isOpen: state !== null,
    value: state?.value,
    open: useCallback(value => setState({ value }), []),
    close: useCallback(() => setState(null), []),
  };
}
