import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesProvider';

/** Handles Android's back button while `isEnabled`; the newest handler wins. */
export function useBackButton(onBack, isEnabled = true) {
  const { system } = useServices();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(
    () => (isEnabled ? system.addBackListener(() => handleBack()) : undefined),
    [system, isEnabled],
  );
}
