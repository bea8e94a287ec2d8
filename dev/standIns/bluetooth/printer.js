// A Zebra printer that answers ~HS and records each complete ZPL format.
export const PRINTER_STATES = {
  ready: 'Ready',
  paperOut: 'Out of labels',
  headOpen: 'Cover open',
  paused: 'Paused',
  silent: 'Not responding',
  absent: 'Switched off',
};

const COMMAND_PATTERN = /~HS|\^XA.*?\^XZ/s;

function formatHostStatus(printerState) {
  const [paperOut, paused, headOpen] = ['paperOut', 'paused', 'headOpen'].map(
    state => Number(state === printerState),
  );
  return [
    `030,${paperOut},${paused},0200,000,0,0,0,000,0,0,0`,
    `000,0,${headOpen},0,0,2,4,0,00000000,1,000`,
    '1234,0',
  ]
    .map(fields => `\x02${fields}\x03\r\n`)
    .join('');
}

function openSession({ control, sendText }) {
  let input = '';

  function executeCommand(command) {
    if (command === '~HS' && control.printerState !== 'silent') {
      sendText(formatHostStatus(control.printerState));
    } else if (control.printerState === 'ready') {
      control.printedLabels.push(command);
    }
  }

  return {
    receiveText(text) {
      input += text;
      let match;
      while ((match = COMMAND_PATTERN.exec(input))) {
        input = input.slice(match.index + match[0].length);
        executeCommand(match[0]);
      }
    },
  };
}

export const PRINTER = {
  id: 'printer-1',
  name: 'Zebra ZQ320',
  rssi: -60,
  serviceUuid: '38eb4a80-c570-11e3-9507-0002a5d5c51b',
  writeUuid: '38eb4a82-c570-11e3-9507-0002a5d5c51b',
  notifyUuid: '38eb4a81-c570-11e3-9507-0002a5d5c51b',
  isPoweredOn: control => control.printerState !== 'absent',
  openSession,
};
