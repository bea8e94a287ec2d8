import { insertAppliances } from '../../src/database/appliances';
import { refreshApplianceStatuses } from '../../src/database/applianceStatuses';
import { insertCustomers } from '../../src/database/customers';
import { insertLocations } from '../../src/database/locations';
import { insertSites } from '../../src/database/sites';
import { insertTestRecords } from '../../src/database/testRecords';
import {
  addLocalDays,
  addLocalMonths,
  getCurrentInstant,
  getDayStartInstant,
  getToday,
} from '../../src/domain/dates';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { CUSTOMERS, LOCATION_NAMES, STREETS, TOWNS } from './catalogue';
import { createRecordGenerator } from './createRecordGenerator';

const HOUR_MS = 3600000;
const YEARLY_REPLACEMENT_RATE = 0.12;
const RETESTED_TODAY_FRACTION = 0.6;
const DAYS_SINCE_LAST_VISIT = [120, 380, 345, 300, 40, 210];

function createSampleSettings() {
  return {
    ...DEFAULT_SETTINGS,
    idPrefix: 'AB',
    engineerName: 'Engineer 1',
    business: {
      name: 'Sample Testing Ltd',
      address: 'Unit 4, Canal Works\nLeeds',
      phone: '0113 496 0100',
      email: 'office@testing.example',
      logoPath: null,
    },
    instruments: [
      {
        id: 'instrument-1',
        make: 'Metrel',
        model: 'MI 3360',
        serial: '20481177',
        calibrationDate: addLocalMonths(getToday(), -4),
        calibrationDueDate: addLocalMonths(getToday(), 8),
      },
    ],
    currentInstrumentId: 'instrument-1',
    lastBackupAt: getDayStartInstant(addLocalDays(getToday(), -1)),
  };
}

/** Spreads a visit over six hours that end by 15:00, or by now if that is earlier. */
function getTestInstant(visitDate, progressFraction) {
  const dayStartMs = Date.parse(getDayStartInstant(visitDate));
  const endMs = Math.min(dayStartMs + 15 * HOUR_MS, Date.now());
  const startMs = Math.max(dayStartMs, endMs - 6 * HOUR_MS);
  return new Date(startMs + progressFraction * (endMs - startMs)).toISOString();
}

/** Generates yearly visits. A visit that falls today is still in progress. */
function generateVisits(
  generator,
  { site, locations, applianceCount, visitDates },
) {
  const appliances = [];
  const tests = [];
  const appliancesInUse = [];
  for (const visitDate of visitDates) {
    const visitedCount =
      applianceCount * (visitDate === getToday() ? RETESTED_TODAY_FRACTION : 1);
    const calibration = {
      calibrationDate: addLocalMonths(visitDate, -4),
      calibrationDueDate: addLocalMonths(visitDate, 8),
    };
    for (let index = 0; index < visitedCount; index += 1) {
      const previousAppliance = appliancesInUse[index];
      const isReplaced =
        previousAppliance && generator.random() < YEARLY_REPLACEMENT_RATE;
      if (isReplaced) {
        Object.assign(previousAppliance, {
          absenceReason: 'disposed',
          absenceDate: addLocalMonths(visitDate, -1),
        });
      }
      if (isReplaced || !previousAppliance) {
        const location =
          locations[Math.floor((index / applianceCount) * locations.length)];
        appliancesInUse[index] = generator.generateAppliance(site, location);
        appliances.push(appliancesInUse[index]);
      }
      const testedAt = getTestInstant(visitDate, index / visitedCount);
      tests.push({
        ...generator.generateTest(appliancesInUse[index], testedAt),
        ...calibration,
      });
    }
  }
  return { appliances, tests };
}

function* generateSites(generator, generateUuid) {
  for (let index = 0; ; index += 1) {
    const { name, contact, siteNames } = CUSTOMERS[index % CUSTOMERS.length];
    const town = generator.pickItem(TOWNS);
    const generateAddress = () =>
      `${2 + Math.floor(generator.random() * 90)} ${generator.pickItem(
        STREETS,
      )}, ${town}`;
    const customer = {
      id: generateUuid(),
      name: index < CUSTOMERS.length ? name : `${name} (${town} ${index})`,
      contact,
      phone: `0113 496 0${200 + (index % 800)}`,
      email: `office@${name.split(' ')[0].toLowerCase()}.example`,
      address: generateAddress(),
      createdAt: getCurrentInstant(),
    };
    for (const siteName of siteNames) {
      yield {
        newCustomers: siteName === siteNames[0] ? [customer] : [],
        site: {
          id: generateUuid(),
          customerId: customer.id,
          name: siteName,
          address: generateAddress(),
        },
      };
    }
  }
}

/**
 * Fills an empty database with exactly `testCount` tests over `yearCount` years,
 * and returns the matching settings. The first site is being retested today.
 */
export function generateBusiness(
  { database, services },
  { testCount, yearCount, appliancesPerSite, seed },
) {
  const { generateUuid } = services;
  const settings = createSampleSettings();
  const generator = createRecordGenerator({ seed, settings, generateUuid });
  const sites = generateSites(generator, generateUuid);

  return database.runTransaction(async executor => {
    let remainingCount = testCount;
    for (let siteIndex = 0; remainingCount > 0; siteIndex += 1) {
      const { site, newCustomers } = sites.next().value;
      const locations = LOCATION_NAMES.map(name => ({
        id: generateUuid(),
        siteId: site.id,
        name,
      }));
      const dayCount =
        siteIndex === 0
          ? 0
          : DAYS_SINCE_LAST_VISIT[
              (siteIndex - 1) % DAYS_SINCE_LAST_VISIT.length
            ] +
            (siteIndex % 41);
      const visitDates = Array.from({ length: yearCount + 1 }, (_, index) =>
        addLocalDays(getToday(), -dayCount - 362 * (yearCount - index)),
      );
      const { appliances, tests } = generateVisits(generator, {
        site,
        locations,
        visitDates,
        applianceCount: appliancesPerSite,
      });
      await insertCustomers(executor, newCustomers);
      await insertSites(executor, [site]);
      await insertLocations(executor, locations);
      await insertAppliances(executor, appliances);
      await insertTestRecords(executor, tests.slice(0, remainingCount));
      await refreshApplianceStatuses(
        executor,
        appliances.map(({ id }) => id),
      );
      remainingCount -= tests.length;
      settings.currentSiteId ??= site.id;
    }
    return { ...settings, nextIdNumber: generator.getApplianceCount() + 1 };
  });
}
