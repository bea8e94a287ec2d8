import { createSlice } from '@reduxjs/toolkit';

/** This slice is never persisted: the password lasts only until the app closes. */
export const wifiSlice = createSlice({
  name: 'wifi',
  initialState: { password: '', phase: null, failureMessage: null },
  reducers: {
    updateWifiState(wifi, { payload: changes }) {
      Object.assign(wifi, changes);
    },
  },
});

export const { updateWifiState } = wifiSlice.actions;
