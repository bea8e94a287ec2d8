import { createTaskQueue } from '../domain/createTaskQueue';
import { formatZpl } from '../formats/label/formatZpl';
import { layOutLabel } from '../formats/label/layOutLabel';
import { createEventEmitter } from './createEventEmitter';
import { createPendingReply } from './createPendingReply';
import { createSerialTransport } from './createSerialTransport';
import { createPrinterError, parsePrinterStatus } from './printerStatus';

const ZEBRA_PROFILE = {
  serviceUuid: '38eb4a80-c570-11e3-9507-0002a5d5c51b',
  writeUuid: '38eb4a82-c570-11e3-9507-0002a5d5c51b',
  notifyUuid: '38eb4a81-c570-11e3-9507-0002a5d5c51b',
  withResponse: true,
};
const HOST_STATUS_COMMAND = '~HS';
const CANCEL_PARTIAL_FORMAT_COMMAND = '~JX';
const STATUS_TIMEOUT_MS = 5000;
const MAX_REPLY_LENGTH = 1024;

/** Drives a Zebra Link-OS printer in ZPL. Emits `{ type: 'status', status }`. */
export function createLabelPrinter(bluetooth) {
  const { emitEvent, subscribe } = createEventEmitter();
  const enqueuePrint = createTaskQueue();
  let pendingReply = null;
  let replyText = '';

  const transport = createSerialTransport(bluetooth, {
    deviceKind: 'printer',
    profiles: [ZEBRA_PROFILE],
    onStatus: status => emitEvent({ type: 'status', status }),
    onText: receiveText,
    onClose: error => pendingReply?.reject(error),
  });

  function receiveText(text) {
    replyText = replyText.slice(-MAX_REPLY_LENGTH) + text;
    const status = parsePrinterStatus(replyText);
    if (status) {
      pendingReply?.resolve(status);
    }
  }

  async function assertPrinterIsReady() {
    replyText = '';
    pendingReply = createPendingReply();
    pendingReply.restartTimeout(STATUS_TIMEOUT_MS, () =>
      createPrinterError('silent'),
    );
    transport.writeText(HOST_STATUS_COMMAND).catch(pendingReply.reject);
    const status = await pendingReply.promise;
    if (status !== 'ready') {
      throw createPrinterError(status);
    }
  }

  async function printLabel(labelFormat, payload) {
    const zpl = formatZpl(layOutLabel(labelFormat, payload));
    transport.assertConnected();
    await assertPrinterIsReady();
    // The fields of a label cut off by a disconnect must not join this one.
    await transport.writeText(CANCEL_PARTIAL_FORMAT_COMMAND + zpl);
    await assertPrinterIsReady();
  }

  return {
    connect: transport.connect,
    disconnect: transport.disconnect,
    subscribe,

    /** Resolves only if the printer was ready before and after the label. */
    print: (labelFormat, payload) =>
      enqueuePrint(() => printLabel(labelFormat, payload)),
  };
}
