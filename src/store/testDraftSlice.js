import { createSlice } from '@reduxjs/toolkit';

/** One draft per mode, so that correcting a result leaves a new test intact. */
export const testDraftSlice = createSlice({
  name: 'testDrafts',
  initialState: { new: null, edit: null },
  reducers: {
    setTestDraft(testDrafts, { payload: testDraft }) {
      testDrafts[testDraft.mode] = testDraft;
    },
    clearTestDraft(testDrafts, { payload: mode }) {
      testDrafts[mode] = null;
    },
  },
});

export const { setTestDraft, clearTestDraft } = testDraftSlice.actions;
