import { useEffect, useReducer } from 'react';
import { DATASET_NAMES } from '../sampleData/installDataset';
import {
  PRINTER_STATES,
  TESTER_SCENARIOS,
} from '../standIns/bluetooth/createBluetooth';
import { chooseFile } from './createBrowserHost';
import { Checkbox, Select } from './panelControls';
import { OutboxLog } from './OutboxLog';

const REFRESH_INTERVAL_MS = 500;
const PERMISSION_OPTIONS = { granted: 'Allowed', denied: 'Permission denied' };
const CAMERA_OPTIONS = { ...PERMISSION_OPTIONS, unavailable: 'No camera' };
const BLUETOOTH_OPTIONS = {
  ready: 'On',
  poweredOff: 'Off',
  denied: 'Permission denied',
  unsupported: 'Unsupported',
};

export function SimulatorPanel({ simulator }) {
  const { state, events, sqlite, bluetooth } = simulator;
  const [, refreshPanel] = useReducer(renderCount => renderCount + 1, 0);

  // The stand-ins are plain mutable objects, so the panel polls them.
  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function bindField(target, field) {
    return {
      value: target[field],
      onChange(value) {
        target[field] = value;
        events.emit('foreground');
        refreshPanel();
      },
    };
  }

  async function chooseNextPhoto() {
    const file = await chooseFile();
    if (file) {
      const { width, height } = await createImageBitmap(new Blob([file.bytes]));
      state.nextPhoto = { ...file, width, height };
    }
  }

  return (
    <>
      <h1>Simulator</h1>
      <fieldset>
        <legend>Data</legend>
        <p>
          Reset to
          {DATASET_NAMES.map(name => (
            <a key={name} href={`/?dataset=${name}`}>
              {name}
            </a>
          ))}
        </p>
        <Checkbox
          label="Fail the next write"
          {...bindField(sqlite, 'shouldFailNextWrite')}
        />
        <p>
          Wi-Fi receiver <code>{location.host}/receiver</code>
        </p>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <form action={formData => events.emit('scan', formData.get('code'))}>
          <input
            name="code"
            aria-label="Code for the open scanner"
            placeholder="Code for the open scanner"
            required
          />
          <button>Read code</button>
        </form>
        <p>
          <button onClick={chooseNextPhoto}>Choose the next photo</button>
        </p>
        <Select
          label="Camera"
          options={CAMERA_OPTIONS}
          {...bindField(state, 'cameraStatus')}
        />
        <Select
          label="Calendar"
          options={PERMISSION_OPTIONS}
          {...bindField(state, 'calendarStatus')}
        />
        <Checkbox
          label="Has a writable calendar"
          {...bindField(state, 'hasWritableCalendar')}
        />
        <Checkbox
          label="Has a mail account"
          {...bindField(state, 'isMailAvailable')}
        />
        <Checkbox
          label="Has a speech engine"
          {...bindField(state, 'isSpeechAvailable')}
        />
      </fieldset>
      <fieldset>
        <legend>Bluetooth</legend>
        <Select
          label="Radio"
          options={BLUETOOTH_OPTIONS}
          {...bindField(bluetooth, 'accessStatus')}
        />
        <Select
          label="Tester run"
          options={TESTER_SCENARIOS}
          {...bindField(bluetooth, 'testerScenario')}
        />
        <Select
          label="Printer"
          options={PRINTER_STATES}
          {...bindField(bluetooth, 'printerState')}
        />
        <Checkbox
          label="Devices in range"
          {...bindField(bluetooth, 'areDevicesInRange')}
        />
        <p>
          <button onClick={() => bluetooth.dropConnections()}>
            Drop connections
          </button>
        </p>
      </fieldset>
      <OutboxLog simulator={simulator} />
    </>
  );
}
