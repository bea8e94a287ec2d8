import { toLocalDate } from '../../src/domain/dates';
import { addRetestEvents } from '../../src/workflows/addRetestEvents';
import { describeOnPlatforms } from '../support/describeOnPlatforms';
import { saveNewTest, storeSiblingSite } from '../support/testingSteps';

describeOnPlatforms('addRetestEvents', context => {
  async function saveAndAddEvents(fields) {
    const { applianceUuid } = await saveNewTest(context, fields);
    return addRetestEvents(context, {
      applianceUuid,
      calendarId: 'calendar-1',
    });
  }

  const listEventDates = () =>
    context.simulator.outbox.calendarEvents.map(({ startDate }) =>
      toLocalDate(startDate),
    );

  test('the visual and electrical dates each get an event', async () => {
    await saveAndAddEvents({ visualRetestMonths: 6 });
    expect(listEventDates()).toEqual(['2027-07-09', '2028-01-09']);
  });

  test('a site gets one event for all that is due on a date', async () => {
    await saveAndAddEvents();
    expect((await saveAndAddEvents()).addedCount).toBe(0);
    expect(listEventDates()).toEqual(['2028-01-09']);
  });

  test('another site gets its own event on the same date', async () => {
    await saveAndAddEvents();
    await saveAndAddEvents({ siteId: (await storeSiblingSite(context)).id });
    expect(listEventDates()).toEqual(['2028-01-09', '2028-01-09']);
  });

  test('a failed appliance gets no event', async () => {
    await saveAndAddEvents({ visualStatus: 'fail', repairCodes: ['X'] });
    expect(listEventDates()).toEqual([]);
  });

  test('a calendar that no longer exists is reported', async () => {
    context.simulator.state.hasWritableCalendar = false;
    await expect(saveAndAddEvents()).rejects.toMatchObject({
      code: 'missingCalendar',
    });
  });
});
