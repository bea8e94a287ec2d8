import { useRef } from 'react';

/** Returns `runExclusively(action)`, which ignores a call while another is pending. */
export function useExclusiveAction() {
  const isPending = useRef(false);
  return async function runExclusively(action) {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await action();
    } finally {
      isPending.current = false;
    }
  };
}
