import { parseISO } from 'date-fns/parseISO';
import { findAppliance } from '../database/appliances';
import { findSite } from '../database/sites';
import { removeDuplicates } from '../domain/collections';
import { getDayEndInstant, getDayStartInstant } from '../domain/dates';
import { UserFacingError } from '../domain/UserFacingError';

export const MISSING_CALENDAR_ERROR_CODE = 'missingCalendar';

async function assertCalendarExists(calendar, calendarId) {
  const calendars = await calendar.listCalendars();
  if (!calendars.some(({ id }) => id === calendarId)) {
    throw new UserFacingError(
      `calendarId ${calendarId} is not a writable calendar`,
      {
        userMessage: 'Choose a calendar for retest dates.',
        code: MISSING_CALENDAR_ERROR_CODE,
      },
    );
  }
}

/** Returns whether it added the event: the site may have one on that day. */
async function addSiteEvent(calendar, { calendarId, site, dueDate }) {
  const title = `PAT retest: ${site.customerName}, ${site.name}`;
  const events = await calendar.listEvents({
    calendarId,
    startDate: new Date(getDayStartInstant(dueDate)),
    endDate: new Date(getDayEndInstant(dueDate)),
  });
  if (events.some(event => event.title === title)) {
    return false;
  }
  await calendar.createEvent({
    calendarId,
    title,
    notes:
      'Inspections or tests are due. Open Retests in Plugmark for the list.',
    location: site.address ?? '',
    startDate: parseISO(`${dueDate}T09:00`),
    endDate: parseISO(`${dueDate}T10:00`),
  });
  return true;
}

/** Puts an appliance's visual and electrical due dates in the calendar. */
export async function addRetestEvents(
  { database, services: { calendar } },
  { applianceUuid, calendarId },
) {
  await assertCalendarExists(calendar, calendarId);
  const appliance = await findAppliance(database, applianceUuid);
  const site = await findSite(database, appliance.siteId);
  const dueDates = removeDuplicates(
    [appliance.visualDueDate, appliance.electricalDueDate].filter(Boolean),
  );
  let addedCount = 0;
  for (const dueDate of dueDates) {
    addedCount += Number(
      await addSiteEvent(calendar, { calendarId, site, dueDate }),
    );
  }
  return { dueDates, addedCount };
}
