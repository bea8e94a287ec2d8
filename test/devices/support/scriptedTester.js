import { createTesterLink } from '../../../src/devices/createTesterLink';
import {
  createScriptedBluetooth,
  NORDIC_UART_UUID,
  settlePromise,
} from './scriptedBluetooth';

export const formatLines = (...lines) =>
  lines.map(line => `BB; ${line}\r`).join('');

export const formatEnding = status =>
  formatLines(`AT; STATUS = ${status}`, 'AT; END');

export function formatStep(resultId, value, status = 'pass') {
  return formatLines(
    'ST; START 80',
    'ST; PARAMETER 66 = 4 A',
    'ST; LIMIT 43',
    `ST; RESULT ${resultId} = ${value}; STATUS ${resultId} = ${status}`,
    `ST; STATUS = ${status}`,
    'ST; END',
  );
}

export const EARTH_PASS = formatStep(135, '0.05 Ohm');

export function buildSetup(kinds, sequenceName = 'Sequence') {
  return {
    id: 'setup-1',
    name: 'Custom',
    sequenceName,
    testType: 'ClassI',
    steps: kinds.map(kind => ({ kind, limit: null })),
  };
}

export const isStartCommand = command => command.includes('START_AUTOTEST');

/** Connects to a tester that answers START_AUTOTEST with `fragments`. */
export async function connectScriptedTester({
  fragments = [],
  setup = buildSetup(['earthBond']),
  serviceUuid = NORDIC_UART_UUID,
} = {}) {
  const { bluetooth, device } = createScriptedBluetooth({
    serviceUuid,
    commandPattern: /\r$/,
    getReply(command) {
      if (isStartCommand(command)) {
        return fragments;
      }
      return [
        formatLines(command === 'BB; STATUS' ? 'STATUS; ENABLE = 0' : 'DONE'),
      ];
    },
  });
  const testerLink = createTesterLink(bluetooth);
  await testerLink.connect('tester-1');
  await testerLink.sendSetup(setup);
  const events = [];
  testerLink.subscribe(event => events.push(event));
  device.commands = [];
  return { testerLink, device, events };
}

/** Returns the run, or its error, for a tester that replies with `fragments`. */
export async function runFragments(fragments, kinds = ['earthBond']) {
  const { testerLink } = await connectScriptedTester({
    fragments,
    setup: buildSetup(kinds),
  });
  return settlePromise(testerLink.runTest());
}
