import {
  countVisitProgress,
  getVisit,
  listDueSites,
  listVisitAppliances,
  recordVisitActivity,
} from '../../database/visits';
import { addLocalDays, getToday } from '../../domain/dates';
import { getDueCutoffDate, PLANNING_WINDOW_DAYS } from '../../domain/dueDates';
import { formatReminderEmail } from '../../formats/reminderEmail';
import { addRetestEvents } from '../../workflows/addRetestEvents';
import { sendMessage } from '../../workflows/job/sendMessage';
import { markAppliancesAbsent } from '../../workflows/records/appliances';
import { api, createQueryFn, createReadFn } from '../api';

async function loadVisit(executor, siteId) {
  const visit = await getVisit(executor, siteId);
  return {
    visit,
    appliances: await listVisitAppliances(executor, siteId, visit),
  };
}

async function loadVisitProgress(executor, siteId) {
  return countVisitProgress(executor, siteId, await getVisit(executor, siteId));
}

function loadDueSites(executor) {
  const today = getToday();
  return listDueSites(executor, {
    today,
    soonDate: getDueCutoffDate(today),
    laterDate: addLocalDays(today, PLANNING_WINDOW_DAYS),
  });
}

function updateVisit({ database }, { siteId, ...changes }) {
  return database.runTransaction(executor =>
    recordVisitActivity(executor, siteId, changes),
  );
}

function sendReminder(runtime, { dueSite, recipient }, { settings }) {
  return sendMessage(runtime, {
    recipient,
    attachments: [],
    ...formatReminderEmail(dueSite, settings),
  });
}

const tags = ['Records'];

export const { endpoints: retestEndpoints } = api.injectEndpoints({
  endpoints: ({ query, mutation }) => ({
    getVisit: query({ queryFn: createReadFn(getVisit), providesTags: tags }),
    loadVisit: query({ queryFn: createReadFn(loadVisit), providesTags: tags }),
    loadVisitProgress: query({
      queryFn: createReadFn(loadVisitProgress),
      providesTags: tags,
    }),
    loadDueSites: query({
      queryFn: createReadFn(loadDueSites),
      providesTags: tags,
    }),
    updateVisit: mutation({
      queryFn: createQueryFn(updateVisit),
      invalidatesTags: tags,
    }),
    markAppliancesAbsent: mutation({
      queryFn: createQueryFn(markAppliancesAbsent),
      invalidatesTags: tags,
    }),
    sendReminder: mutation({ queryFn: createQueryFn(sendReminder) }),
    listCalendars: query({
      queryFn: createQueryFn(({ services }) =>
        services.calendar.listCalendars(),
      ),
      keepUnusedDataFor: 0,
    }),
    addRetestEvents: mutation({ queryFn: createQueryFn(addRetestEvents) }),
  }),
});
