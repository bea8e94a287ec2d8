import { useNotifications } from '../context/NotificationProvider';
import { formatApplianceTitle, joinParts } from '../domain/text';

const MAX_FOREIGN_CHOICE_COUNT = 4;

/** The questions that a changed ID can raise. Each resolves to null if cancelled. */
export function useIdConflictDialogs() {
  const { showDialog } = useNotifications();
  const cancelAction = { label: 'Cancel' };

  return {
    /** Resolves to `{ siteId, applianceUuid }`; no UUID means a new appliance. */
    askForTarget({ applianceId, siteId, ownAppliance, foreignAppliances }) {
      if (ownAppliance) {
        return showDialog({
          title: `Move ${ownAppliance.applianceId} to this site?`,
          message: `${formatApplianceTitle(ownAppliance)} is recorded at ${
            ownAppliance.siteName
          }. It keeps its history, and moves when you save the test.`,
          actions: [
            {
              label: 'Move it here',
              value: { siteId, applianceUuid: ownAppliance.id },
              variant: 'primary',
            },
            cancelAction,
          ],
        });
      }
      return showDialog({
        title: `Another customer uses ${applianceId}`,
        message:
          'Add it here as a different appliance, or switch site if that is where you are.',
        actions: [
          {
            label: 'Add a new appliance here',
            value: { siteId },
            variant: 'primary',
          },
          ...foreignAppliances
            .slice(0, MAX_FOREIGN_CHOICE_COUNT)
            .map(appliance => ({
              label: `Switch to ${joinParts(
                appliance.customerName,
                appliance.siteName,
              )}`,
              value: { siteId: appliance.siteId, applianceUuid: appliance.id },
            })),
          cancelAction,
        ],
      });
    },

    askToKeepResults({ previousId, applianceId }) {
      return showDialog({
        title: `Keep the results for ${applianceId}?`,
        message: `You entered results or photos under ${previousId}. Keep them only if this is the same appliance.`,
        actions: [
          { label: 'Keep results', value: true, variant: 'primary' },
          { label: 'Discard results', value: false, variant: 'dangerOutline' },
          cancelAction,
        ],
      });
    },
  };
}
