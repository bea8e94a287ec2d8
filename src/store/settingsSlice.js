import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, { payload: changes }) {
      Object.assign(settings, changes);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
