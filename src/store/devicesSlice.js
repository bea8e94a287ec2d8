import { createSlice } from '@reduxjs/toolkit';

export const devicesSlice = createSlice({
  name: 'devices',
  initialState: {
    statuses: { tester: 'disconnected', printer: 'disconnected' },
    // A run's readings stay here, outside the draft, until the run completes.
    run: null,
    lastSetup: null,
    // True from the tester's first connection until the engineer chooses otherwise.
    isTesterInUse: false,
  },
  reducers: {
    receiveDeviceEvent(devices, { payload: { deviceKind, event } }) {
      if (event.type === 'status') {
        devices.statuses[deviceKind] = event.status;
        devices.isTesterInUse ||= devices.statuses.tester === 'connected';
      } else if (devices.run && event.type === 'readings') {
        devices.run.readings = event.readings;
      } else if (devices.run && event.type === 'prompt') {
        devices.run.prompt = event.prompt;
      }
    },
    startRun(devices, { payload: setup }) {
      devices.run = {
        setup,
        readings: [],
        prompt: null,
        isStopRequested: false,
      };
    },
    requestStop({ run }) {
      if (run) {
        run.isStopRequested = true;
      }
    },
    releaseTester(devices) {
      devices.isTesterInUse = false;
    },
    endRun(devices, { payload: lastSetup }) {
      devices.run = null;
      devices.lastSetup = lastSetup;
    },
  },
});

export const {
  receiveDeviceEvent,
  startRun,
  requestStop,
  releaseTester,
  endRun,
} = devicesSlice.actions;
