import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_SAVE_COUNT = 5;

/** The saves that can be undone, newest first: `{ testRecord, undoData, consumedId }`. */
export const recentSavesSlice = createSlice({
  name: 'recentSaves',
  initialState: [],
  reducers: {
    addRecentSave: (saves, { payload }) =>
      [payload, ...saves].slice(0, MAX_RECENT_SAVE_COUNT),
    removeRecentSave: (saves, { payload: testId }) =>
      saves.filter(({ testRecord }) => testRecord.id !== testId),
    clearRecentSaves: () => [],
    markSavesPrinted(saves, { payload: testIds }) {
      for (const save of saves) {
        save.isPrinted ||= testIds.includes(save.testRecord.id);
      }
    },
  },
});

export const {
  addRecentSave,
  removeRecentSave,
  clearRecentSaves,
  markSavesPrinted,
} = recentSavesSlice.actions;
