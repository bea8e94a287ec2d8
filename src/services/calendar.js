import CalendarEvents from 'react-native-calendar-events';

/** @typedef {'granted' | 'undetermined' | 'denied'} CalendarStatus */

const STATUS_BY_PERMISSION = {
  authorized: 'granted',
  undetermined: 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

async function listCalendars() {
  const calendars = await CalendarEvents.findCalendars();
  return calendars
    .filter(({ allowsModifications }) => allowsModifications)
    .map(({ id, title, source }) => ({ id, title, source }));
}

/** `startDate` and `endDate` are `Date` objects. */
export const calendar = {
  /**
   * Never prompts.
   * @returns {Promise<CalendarStatus>}
   */
  async getStatus() {
    return STATUS_BY_PERMISSION[await CalendarEvents.checkPermissions()];
  },

  /**
   * Prompts if the system still allows it.
   * @returns {Promise<CalendarStatus>}
   */
  async requestAccess() {
    return STATUS_BY_PERMISSION[await CalendarEvents.requestPermissions()];
  },

  /**
   * Lists the writable calendars. A phone may have none.
   * @returns {Promise<{id: string, title: string, source: string}[]>}
   */
  listCalendars,

  /** @returns {Promise<{id: string, title: string}[]>} */
  async listEvents({ calendarId, startDate, endDate }) {
    const events = await CalendarEvents.fetchAllEvents(
      startDate.toISOString(),
      endDate.toISOString(),
      [calendarId],
    );
    return events.map(({ id, title }) => ({ id, title }));
  },

  /**
   * Creates a timed event. Rejects when `calendarId` is not writable.
   * @returns {Promise<string>} The event's ID.
   */
  async createEvent({
    calendarId,
    title,
    notes,
    location,
    startDate,
    endDate,
  }) {
    // Given an unknown ID, the library writes to another calendar.
    const calendars = await listCalendars();
    if (!calendars.some(({ id }) => id === calendarId)) {
      throw new Error(`calendarId ${calendarId} is not a writable calendar`);
    }
    return CalendarEvents.saveEvent(title, {
      calendarId,
      startDate: startDate.toISOString(),
      endDate: endDate.toISOString(),
      location: location ?? '',
      // Android reads description; iOS reads notes.
      description: notes ?? '',
      notes: notes ?? '',
    });
  },
};
