import { createPendingReply } from '../createPendingReply';
import { createSerialTransport } from '../createSerialTransport';
import { formatLine, parseErrorText, splitLines } from './lines';
import { createTesterError } from './testerErrors';

const REPLY_TIMEOUT_MS = 5000;

const NORDIC_UART_PROFILE = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  withResponse: true,
};
const MICROCHIP_PROFILE = {
  serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
  withResponse: true,
};
const HM_10_PROFILE = {
  serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
  writeUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  notifyUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  withResponse: false,
};

export function restartReplyTimeout(reply, timeoutMs) {
  reply.restartTimeout(timeoutMs, () =>
    createTesterError('timeout', `No reply from the tester in ${timeoutMs} ms`),
  );
}

export function throwIfErrorLine(line) {
  const errorText = parseErrorText(line);
  if (errorText !== null) {
    throw createTesterError('errorReply', `Tester replied ${line}`, errorText);
  }
}

/**
 * Black Box requests and replies over a BLE serial adapter, one request at a
 * time. A line that arrives while no request is pending is dropped.
 */
export function createChannel(bluetooth, { onStatus }) {
  let request = null;
  let partialLine = '';

  const transport = createSerialTransport(bluetooth, {
    deviceKind: 'tester',
    profiles: [NORDIC_UART_PROFILE, MICROCHIP_PROFILE, HM_10_PROFILE],
    // An adapter accepts a connection even when no tester is behind it.
    verifyDevice: queryIsEnabled,
    onStatus,
    onText: receiveText,
    onClose: rejectRequest,
  });

  function rejectRequest(error) {
    request?.reply.reject(error);
  }

  function receiveText(text) {
    const { lines, remainder } = splitLines(partialLine + text);
    partialLine = remainder;
    try {
      for (const line of lines) {
        if (request && !request.reply.isSettled) {
          request.onLine(line, request.reply);
        }
      }
    } catch (error) {
      rejectRequest(error);
    }
  }

  function sendLine(...fields) {
    return transport.writeText(formatLine(...fields));
  }

  /** Returns a pending reply, and calls `onLine(line, reply)` until it settles. */
  function sendRequest(fields, onLine) {
    const reply = createPendingReply();
    request = { reply, onLine };
    restartReplyTimeout(reply, REPLY_TIMEOUT_MS);
    sendLine(...fields).catch(reply.reject);
    return reply;
  }

  /** Also discards everything that the tester sent before its reply. */
  function queryIsEnabled() {
    return sendRequest(['STATUS'], (line, reply) => {
      // An unterminated line from an interrupted run may precede the reply.
      const match = /BB; STATUS; ENABLE = ([01])/.exec(line);
      if (match) {
        reply.resolve(match[1] === '1');
      }
    }).promise;
  }

  function executeCommand(command) {
    return sendRequest([command], (line, reply) => {
      throwIfErrorLine(line);
      if (line.trim() === 'BB; DONE') {
        reply.resolve();
      }
    }).promise;
  }

  return {
    connect: transport.connect,
    disconnect: transport.disconnect,
    assertConnected: transport.assertConnected,
    sendLine,
    sendRequest,
    rejectRequest,
    queryIsEnabled,
    executeCommand,
  };
}
