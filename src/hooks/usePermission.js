import { useNotifications } from '../context/NotificationProvider';
import { useServices } from '../context/ServicesProvider';
import { useQueryData } from './useQueryData';
import { permissionEndpoints } from '../store/endpoints/permissions';
import { useCommand } from './useCommand';

const EXPLANATIONS = {
  camera: {
    denied: {
      title: 'Camera access is off',
      message:
        'Allow the camera in the phone’s settings to scan labels and take photos. You can still type IDs.',
    },
    unavailable: {
      title: 'No camera found',
      message: 'Scanning and photos need a camera. You can still type IDs.',
    },
  },
  calendar: {
    denied: {
      title: 'Calendar access is off',
      message:
        'Allow the calendar in the phone’s settings to add retest dates to it.',
    },
  },
};

/**
 * `serviceName` is 'camera' or 'calendar'. `ensureAccess()` asks for permission,
 * explains a refusal, and resolves to whether the feature can be used.
 */
export function usePermission(serviceName) {
  const { system } = useServices();
  const { showDialog } = useNotifications();
  const knownStatus = useQueryData(
    permissionEndpoints.getPermissionStatus,
    serviceName,
  );
  const requestPermission = useCommand(
    permissionEndpoints.requestPermission,
    'Permission not checked',
  );

  async function explainStatus(status) {
    const actions =
      status === 'denied'
        ? [
            { label: 'Open Settings', value: true, variant: 'primary' },
            { label: 'Not now' },
          ]
        : [{ label: 'OK' }];
    if (await showDialog({ ...EXPLANATIONS[serviceName][status], actions })) {
      await system.openSettings();
    }
  }

  async function ensureAccess() {
    const { data: status } = await requestPermission(serviceName);
    if (status in EXPLANATIONS[serviceName]) {
      await explainStatus(status);
    }
    return status === 'granted';
  }

  return { isBlocked: knownStatus in EXPLANATIONS[serviceName], ensureAccess };
}
