import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesProvider';
import { getToday } from '../domain/dates';

const CHECK_INTERVAL_MS = 30000;

/** Returns today's local date, and renders again when it changes. */
export function useToday() {
  const { system } = useServices();
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const intervalId = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = system.addForegroundListener(updateToday);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [system]);

  return today;
}
