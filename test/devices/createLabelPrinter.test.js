import fc from 'fast-check';
import { createBluetooth } from '../../dev/standIns/bluetooth/createBluetooth';
import { createLabelPrinter } from '../../src/devices/createLabelPrinter';
import { UserFacingError } from '../../src/domain/UserFacingError';
import { formatZpl } from '../../src/formats/label/formatZpl';
import { layOutLabel } from '../../src/formats/label/layOutLabel';
import { buildLabelPayload } from '../formats/label/support/labelPayloads';
import {
  byteTextArbitrary,
  createScriptedBluetooth,
  fragmentSizesArbitrary,
  FUZZ_OPTIONS,
  settlePromise,
  splitIntoFragments,
  ZEBRA_UUID,
} from './support/scriptedBluetooth';

const PAYLOAD = buildLabelPayload();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('with the simulated printer', () => {
  let control;
  let labelPrinter;

  beforeEach(async () => {
    const simulated = createBluetooth();
    control = simulated.control;
    labelPrinter = createLabelPrinter(simulated.bluetooth);
    await labelPrinter.connect('printer-1');
  });

  test('concurrent labels arrive whole and in order', async () => {
    const formats = ['QR', 'Code39', 'Code128'];
    await Promise.all(
      formats.map(format => labelPrinter.print(format, PAYLOAD)),
    );
    expect(control.printedLabels).toEqual(
      formats.map(format => formatZpl(layOutLabel(format, PAYLOAD))),
    );
  });

  test.each([
    ['paperOut', 'out of labels'],
    ['headOpen', 'cover is open'],
    ['paused', 'paused'],
    ['silent', 'not responding'],
    ['absent', 'disconnected'],
  ])('print names the cause for the state %s', async (printerState, cause) => {
    control.printerState = printerState;
    const error = await settlePromise(labelPrinter.print('QR', PAYLOAD));
    expect(error.userMessage).toContain(cause);
  });

  test('print rejects when no printer is connected', async () => {
    await labelPrinter.disconnect();
    await expect(labelPrinter.print('QR', PAYLOAD)).rejects.toMatchObject({
      code: 'disconnected',
    });
  });
});

describe('with scripted status replies', () => {
  function formatStatus({
    paperOut = 0,
    paused = 0,
    bufferFull = 0,
    ribbonOut = 0,
  }) {
    return [
      `\x02030,${paperOut},${paused},1245,000,${bufferFull},0,0,000,0,0,0\x03\r\n`,
      `\x02001,0,0,${ribbonOut},1,2,6,0,00000000,1,000\x03\r\n`,
      '\x021234,0\x03\r\n',
    ].join('');
  }

  /** Each parameter is the fragments of one reply to ~HS. */
  async function printWithReplies(...replies) {
    const { bluetooth, device } = createScriptedBluetooth({
      serviceUuid: ZEBRA_UUID,
      commandPattern: /(~HS|\^XZ)$/,
      getReply: command => (command === '~HS' && replies.shift()) || [],
    });
    const labelPrinter = createLabelPrinter(bluetooth);
    await labelPrinter.connect('printer-1');
    const error = await settlePromise(labelPrinter.print('QR', PAYLOAD));
    return { error, commands: device.commands };
  }

  test.each([
    [{ ribbonOut: 1 }, 'ribbonOut'],
    [{ bufferFull: 1 }, 'bufferFull'],
    [{ paperOut: 1, paused: 1 }, 'paperOut'],
  ])(
    'the flags %j reject as %s before any label is sent',
    async (flags, code) => {
      expect(await printWithReplies([formatStatus(flags)])).toMatchObject({
        error: { code },
        commands: ['~HS'],
      });
    },
  );

  test('a fault that arises while the label is sent rejects', async () => {
    const { error } = await printWithReplies(
      [formatStatus({})],
      [formatStatus({ paperOut: 1 })],
    );
    expect(error.code).toBe('paperOut');
  });

  test('a label first cancels any partly received format', async () => {
    const { commands } = await printWithReplies(
      [formatStatus({})],
      [formatStatus({})],
    );
    expect(commands[1]).toMatch(/^~JX\^XA/);
  });

  test('any fragmentation of a ready status prints', () =>
    fc.assert(
      fc.asyncProperty(fragmentSizesArbitrary, async sizes => {
        const fragments = splitIntoFragments(formatStatus({}), sizes);
        expect(
          (await printWithReplies(fragments, fragments)).error,
        ).toBeUndefined();
      }),
      FUZZ_OPTIONS,
    ));

  test.each([
    ['arbitrary bytes', fc.array(byteTextArbitrary)],
    [
      'a paper-out status with lost fragments',
      fc.subarray(splitIntoFragments(formatStatus({ paperOut: 1 }), [20])),
    ],
  ])('no label is sent after %s', (name, fragmentsArbitrary) =>
    fc.assert(
      fc.asyncProperty(fragmentsArbitrary, async fragments => {
        expect(await printWithReplies(fragments)).toEqual({
          error: expect.any(UserFacingError),
          commands: ['~HS'],
        });
      }),
      FUZZ_OPTIONS,
    ),
  );
});
