// A Metrel MI 3360 behind a Nordic UART adapter. It shares no code with the driver.
import { createScript } from './testerScripts';

const START_PATTERN = /^BB; START_AUTOTEST; NAME = ([^;]*); SEND_ST_INFO$/;

function openSession({ control, sendText, dropConnection }) {
  let input = '';
  let isEnabled = false;
  let remainingStages = [];
  let isPaused = false;
  let timer = null;

  function sendLines(...lines) {
    sendText(lines.map(line => `BB; ${line}\r`).join(''));
  }

  function endSequence() {
    clearTimeout(timer);
    remainingStages = [];
    isPaused = false;
  }

  function playNextStage() {
    const stage = remainingStages.shift();
    if (stage.dropsConnection) {
      dropConnection();
      return;
    }
    sendLines(...stage.lines);
    isPaused = Boolean(stage.waitsForProceed);
    if (!isPaused && remainingStages.length > 0) {
      timer = setTimeout(playNextStage, control.stepDelayMs);
    }
  }

  function startSequence(sequenceName) {
    const script = createScript(sequenceName, control.testerScenario);
    if (remainingStages.length > 0) {
      sendLines('ERROR 4 Instrument is busy');
    } else if (script) {
      remainingStages = script;
      playNextStage();
    } else {
      sendLines('ERROR 5 Auto Sequence not found');
    }
  }

  function executeEnabledCommand(line) {
    const startMatch = START_PATTERN.exec(line);
    const isStop = /^BB; ACTION = (Stop_test|Break)$/.test(line);
    if (startMatch) {
      startSequence(decodeURIComponent(startMatch[1]));
    } else if (line === 'BB; RESET') {
      endSequence();
      sendLines('DONE');
    } else if (line === 'BB; ACTION = Proceed' && isPaused) {
      playNextStage();
    } else if (isStop && remainingStages.length > 0) {
      endSequence();
      sendLines('AT; STATUS = cancel', 'AT; END');
    } else {
      sendLines('ERROR 2 Invalid command');
    }
  }

  function executeCommand(line) {
    if (line === 'BB; STATUS') {
      sendLines(`STATUS; ENABLE = ${Number(isEnabled)}`);
    } else if (/^BB; ENABLE = [01]$/.test(line)) {
      isEnabled = line.endsWith('1');
      sendLines('DONE');
    } else if (isEnabled) {
      executeEnabledCommand(line);
    } else {
      sendLines('ERROR 1 Black Box mode is not enabled');
    }
  }

  return {
    close: endSequence,

    receiveText(text) {
      const lines = (input + text).split('\r');
      input = lines.pop();
      lines.forEach(executeCommand);
    },
  };
}

export const TESTER = {
  id: 'tester-1',
  name: 'MI 3360 Serial',
  rssi: -52,
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  isPoweredOn: () => true,
  openSession,
};
