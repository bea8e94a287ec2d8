import { Button } from '..';
import { useNotifications } from '../../context/NotificationProvider';
import { formatDate } from '../../domain/dates';
import { useCommand } from '../../hooks/useCommand';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useSetting } from '../../hooks/useSettings';
import { retestEndpoints } from '../../store/endpoints/retests';
import { MISSING_CALENDAR_ERROR_CODE } from '../../workflows/addRetestEvents';
import { CalendarPicker } from './CalendarPicker';

export function AddToCalendarButton({ applianceUuid, ...props }) {
  const { showToast } = useNotifications();
  const { isBlocked, ensureAccess } = usePermission('calendar');
  const storedCalendarId = useSetting('calendarId');
  const addRetestEvents = useCommand(
    retestEndpoints.addRetestEvents,
    'Not added to the calendar',
    MISSING_CALENDAR_ERROR_CODE,
  );
  const picker = useDisclosure();

  async function addEvents(calendarId) {
    const { data, error } = await addRetestEvents({
      applianceUuid,
      calendarId,
    });
    if (error?.code === MISSING_CALENDAR_ERROR_CODE) {
      picker.open();
    } else if (data?.dueDates.length === 0) {
      showToast('This appliance has no retest date', { tone: 'warning' });
    } else if (data) {
      showToast(
        data.addedCount > 0
          ? 'Added to your calendar'
          : 'Already in your calendar',
        {
          message: `This site’s retest on ${data.dueDates
            .map(formatDate)
            .join(' and ')}`,
        },
      );
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon="calendarPlus"
        label="Add to Calendar"
        isUnavailable={isBlocked}
        detail={isBlocked && 'Access is off'}
        onPress={async () =>
          (await ensureAccess()) && addEvents(storedCalendarId)
        }
        {...props}
      />
      {picker.isOpen && (
        <CalendarPicker onSelect={addEvents} onClose={picker.close} />
      )}
    </>
  );
}
