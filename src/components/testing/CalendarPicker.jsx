import { PickerSheet } from '..';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { retestEndpoints } from '../../store/endpoints/retests';

/** Picks and remembers the calendar for retest events. */
export function CalendarPicker({ onSelect, onClose }) {
  const { data: calendars = [], isLoading } =
    retestEndpoints.listCalendars.useQuery();
  const storedCalendarId = useSetting('calendarId');
  const updateSettings = useUpdateSettings();

  function selectCalendar(calendarId) {
    updateSettings({ calendarId });
    return onSelect?.(calendarId);
  }

  return (
    !isLoading && (
      <PickerSheet
        title="Calendar for retests"
        emptyMessage="No calendar on this phone takes new events. Add one in the phone’s calendar app."
        options={calendars.map(({ id, title, source }) => ({
          value: id,
          label: title,
          subtitle: source,
        }))}
        value={storedCalendarId}
        onSelect={selectCalendar}
        onClose={onClose}
      />
    )
  );
}
