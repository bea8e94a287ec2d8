import fc from 'fast-check';

export const FUZZ_OPTIONS = { seed: 3360, numRuns: 300 };
export const NORDIC_UART_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
export const ZEBRA_UUID = '38eb4a80-c570-11e3-9507-0002a5d5c51b';

export const byteTextArbitrary = fc
  .uint8Array({ maxLength: 300, size: 'max' })
  .map(bytes => Buffer.from(bytes).toString('latin1'));

export const fragmentSizesArbitrary = fc.array(
  fc.integer({ min: 1, max: 200 }),
  {
    minLength: 1,
  },
);

/** Cuts `text` into fragments whose lengths cycle through `sizes`. */
export function splitIntoFragments(text, sizes) {
  const fragments = [];
  for (let start = 0; start < text.length; start += fragments.at(-1).length) {
    fragments.push(
      text.slice(start, start + sizes[fragments.length % sizes.length]),
    );
  }
  return fragments;
}

/** Runs every fake timer, and returns the value or the error of `promise`. */
export async function settlePromise(promise) {
  const outcome = promise.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

/**
 * A `bluetooth` service with one device whose bytes the test chooses. Each match
 * of `commandPattern` joins `device.commands`, and is answered with the
 * fragments that `device.getReply(command)` returns.
 */
export function createScriptedBluetooth({
  serviceUuid,
  commandPattern,
  getReply,
}) {
  const device = { commands: [], writes: [], getReply, isConnected: false };
  let input = '';
  const connection = {
    serviceUuids: [serviceUuid],
    async disconnect() {
      device.isConnected = false;
    },
    monitor(characteristic, onBytes) {
      device.sendText = text =>
        onBytes(Uint8Array.from(Buffer.from(text, 'latin1')));
    },
    async write(request) {
      device.writes.push(request);
      input += Buffer.from(request.bytes).toString('latin1');
      if (commandPattern.test(input)) {
        const command = input.trim();
        input = '';
        device.commands.push(command);
        device.getReply(command).forEach(fragment => device.sendText(fragment));
      }
    },
  };
  const bluetooth = {
    requestAccess: async () => 'ready',
    async connect() {
      device.isConnected = true;
      return connection;
    },
  };
  return { bluetooth, device };
}
