import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { formatReminderEmail } from '../../src/formats/reminderEmail';

const DUE_SITE = {
  name: 'Depot',
  overdueCount: 1,
  soonCount: 2,
  laterCount: 1200,
  undatedCount: 3,
  firstDueDate: '2027-01-08',
};

test('a reminder states the site, the counts, the first due date and the sender', () => {
  const { subject, body } = formatReminderEmail(DUE_SITE, {
    ...DEFAULT_SETTINGS,
    business: { name: 'Acme Testing', phone: '01632 960000' },
  });
  expect(subject).toBe('PAT retest due at Depot');
  expect(body.split('\n')).toEqual(
    expect.arrayContaining([
      'Overdue: 1 appliance',
      'Due within 30 days: 2 appliances',
      'Due in 31 to 90 days: 1,200 appliances',
      'Failed or without a retest date: 3 appliances',
      'The earliest due date is 8 Jan 2027.',
      'Acme Testing',
      '01632 960000',
    ]),
  );
});

test('a reminder omits zero counts and missing details', () => {
  const dueSite = { ...DUE_SITE, overdueCount: 0, firstDueDate: null };
  expect(formatReminderEmail(dueSite, DEFAULT_SETTINGS).body).not.toMatch(
    /Overdue|earliest|null|undefined|\n$/,
  );
});
