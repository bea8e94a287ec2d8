import CalendarEvents from 'react-native-calendar-events';
import { calendar } from '../../src/services/calendar';

jest.mock('react-native-calendar-events');

const EVENT = {
  calendarId: '7',
  title: 'Retest: Depot',
  notes: '12 appliances',
  location: '1 Mill Lane',
  startDate: new Date('2027-06-01T08:00:00Z'),
  endDate: new Date('2027-06-01T09:00:00Z'),
};

beforeEach(() => {
  jest.clearAllMocks();
  CalendarEvents.findCalendars.mockResolvedValue([
    { id: '1', title: 'Holidays', source: 'Other', allowsModifications: false },
    { id: '7', title: 'Work', source: 'Phone', allowsModifications: true },
  ]);
});

describe.each([
  ['authorized', 'granted'],
  ['undetermined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('permission %s', (permission, expectedStatus) => {
  test(`getStatus returns ${expectedStatus}`, async () => {
    CalendarEvents.checkPermissions.mockResolvedValue(permission);

    expect(await calendar.getStatus()).toBe(expectedStatus);
  });

  test(`requestAccess returns ${expectedStatus}`, async () => {
    CalendarEvents.requestPermissions.mockResolvedValue(permission);

    expect(await calendar.requestAccess()).toBe(expectedStatus);
  });
});

test('listCalendars omits read-only calendars', async () => {
  expect(await calendar.listCalendars()).toEqual([
    { id: '7', title: 'Work', source: 'Phone' },
  ]);
});

test('listEvents queries one calendar with ISO dates', async () => {
  CalendarEvents.fetchAllEvents.mockResolvedValue([
    { id: '3', title: 'Retest', allDay: false },
  ]);

  expect(await calendar.listEvents(EVENT)).toEqual([
    { id: '3', title: 'Retest' },
  ]);
  expect(CalendarEvents.fetchAllEvents).toHaveBeenCalledWith(
    '2027-06-01T08:00:00.000Z',
    '2027-06-01T09:00:00.000Z',
    ['7'],
  );
});

test('createEvent sends the fields that each platform reads', async () => {
  CalendarEvents.saveEvent.mockResolvedValue('42');

  expect(await calendar.createEvent(EVENT)).toBe('42');
  expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Retest: Depot', {
    calendarId: '7',
    startDate: '2027-06-01T08:00:00.000Z',
    endDate: '2027-06-01T09:00:00.000Z',
    location: '1 Mill Lane',
    description: '12 appliances',
    notes: '12 appliances',
  });
});

test('createEvent saves nothing when the calendar no longer exists', async () => {
  await expect(
    calendar.createEvent({ ...EVENT, calendarId: '9' }),
  ).rejects.toThrow('calendarId 9');
  expect(CalendarEvents.saveEvent).not.toHaveBeenCalled();
});
