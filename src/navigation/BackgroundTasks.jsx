import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useNotifications } from '../context/NotificationProvider';
import { useServices } from '../context/ServicesProvider';
import { useCommand } from '../hooks/useCommand';
import { useSettings } from '../hooks/useSettings';
import { useToday } from '../hooks/useToday';
import { api } from '../store/api';
import { deviceEndpoints } from '../store/endpoints/devices';
import { transferEndpoints } from '../store/endpoints/transfer';

// Lets the first screen read its data before a snapshot holds the database.
const MAINTENANCE_DELAY_MS = 2000;

/** Runs the work that belongs to no screen. It renders nothing. */
export function BackgroundTasks() {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { showToast } = useNotifications();
  const today = useToday();
  const { testerId, testerName } = useSettings();
  const persistFailureCount = useSelector(
    state => state.startup.persistFailureCount,
  );
  const connectDevice = useCommand(deviceEndpoints.connectDevice);
  const runMaintenance = useEffectEvent(
    useCommand(
      transferEndpoints.runDailyMaintenance,
      'No safety copy was made today',
    ),
  );
  const reconnectTester = useEffectEvent(
    () =>
      testerId &&
      connectDevice({
        deviceKind: 'tester',
        device: { id: testerId, name: testerName },
      }),
  );

  useEffect(() => {
    reconnectTester();
  }, []);

  useEffect(
    () =>
      system.addForegroundListener(() => {
        dispatch(api.util.invalidateTags(['Permissions']));
      }),
    [system, dispatch],
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => runMaintenance(), MAINTENANCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      // What is due changes with the date.
      dispatch(api.util.invalidateTags(['Records']));
    };
  }, [today, dispatch]);

  useEffect(() => {
    if (persistFailureCount > 0) {
      showToast('Your last change was not stored', {
        tone: 'fail',
        message:
          'It will be lost if Plugmark closes. Check that the phone has free storage.',
      });
    }
  }, [persistFailureCount, showToast]);

  return null;
}
