import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { loadStartupState } from '../workflows/loadStartupState';
import { readStoredValue } from '../workflows/storage/storedValues';
import { api, serializeError } from './api';
import { clearRecentSaves } from './recentSavesSlice';
import { updateSettings } from './settingsSlice';
import { clearTestDraft, setTestDraft } from './testDraftSlice';

/** Opens storage and loads its state: at launch, on Retry and after a restore. */
export const startApp = createAsyncThunk(
  'startup/startApp',
  async (_, { dispatch, extra: runtime }) => {
    // Settings come first, as the error screen needs the theme and the next ID.
    dispatch(
      updateSettings(await readStoredValue(runtime.services, 'settings')),
    );
    const { settings, testDrafts } = await loadStartupState(runtime);
    dispatch(updateSettings(settings));
    for (const [mode, testDraft] of Object.entries(testDrafts)) {
      dispatch(testDraft ? setTestDraft(testDraft) : clearTestDraft(mode));
    }
    dispatch(clearRecentSaves());
    dispatch(api.util.resetApiState());
  },
  { serializeError },
);

export const startupSlice = createSlice({
  name: 'startup',
  initialState: {
    status: 'loading',
    error: null,
    persistFailureCount: 0,
    hasRecovered: false,
  },
  reducers: {
    recordRecovery(startup) {
      startup.hasRecovered = true;
    },
    recordPersistFailure(startup) {
      startup.persistFailureCount += 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(startApp.pending, startup => {
        startup.status = 'loading';
      })
      .addCase(startApp.fulfilled, startup => {
        startup.status = 'ready';
      })
      .addCase(startApp.rejected, (startup, { error }) => {
        startup.status = 'failed';
        startup.error = error;
      }),
});

export const { recordPersistFailure, recordRecovery } = startupSlice.actions;
