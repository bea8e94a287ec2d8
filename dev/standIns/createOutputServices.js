const CALENDARS = [
  { id: 'calendar-1', title: 'Work', source: 'On this phone' },
  { id: 'calendar-2', title: 'Personal', source: 'On this phone' },
];

/** Stand-ins that record in `outbox` what the app speaks, sends and schedules. */
export function createOutputServices({ state, outbox, disk, host }) {
  return {
    speech: {
      async speak(text) {
        if (state.isSpeechAvailable) {
          outbox.speech.push(text);
        }
      },
    },
    mail: {
      async composeMail(message) {
        if (!state.isMailAvailable) {
          return 'unavailable';
        }
        outbox.mail.push(message);
        return 'opened';
      },
    },
    share: {
      async shareContent(content) {
        outbox.shares.push(content);
        for (const { path } of content.files) {
          host.downloadFile?.(path.split('/').at(-1), disk.readBytes(path));
        }
        return true;
      },
    },
    calendar: {
      getStatus: async () => state.calendarStatus,
      requestAccess: async () => state.calendarStatus,
      listCalendars: async () => (state.hasWritableCalendar ? CALENDARS : []),
      listEvents: async ({ calendarId, startDate, endDate }) =>
        outbox.calendarEvents.filter(
          event =>
            event.calendarId === calendarId &&
            event.startDate < endDate &&
            event.endDate > startDate,
        ),
      async createEvent(event) {
        const id = `event-${outbox.calendarEvents.length + 1}`;
        outbox.calendarEvents.push({ ...event, id });
        return id;
      },
    },
  };
}
