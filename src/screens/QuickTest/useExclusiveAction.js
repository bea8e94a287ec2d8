import { useEffect, useRef, useState } from 'react';

// Longer than a double tap, and shorter than picking up the next appliance.
const COOLDOWN_MS = 700;

/**
 * Lets one outcome button act at a time. After a save the next draft is ready at
 * once, so without the cooldown a double tap would pass a second appliance.
 */
export function useExclusiveAction() {
  const isActionPending = useRef(false);
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const cooldownEndMs = useRef(0);

  useEffect(() => {
    if (isCoolingDown) {
      const timeoutId = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isCoolingDown]);

  async function runExclusively(action) {
    if (isActionPending.current || performance.now() < cooldownEndMs.current) {
      return;
    }
    isActionPending.current = true;
    try {
      await action();
    } finally {
      isActionPending.current = false;
    }
  }

  function startCooldown() {
    cooldownEndMs.current = performance.now() + COOLDOWN_MS;
    setIsCoolingDown(true);
  }

  return { isCoolingDown, runExclusively, startCooldown };
}
