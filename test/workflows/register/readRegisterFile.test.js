import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { readRegisterFile } from '../../../src/workflows/register/readRegisterFile';
import {
  buildPassLines,
  createImportRuntime,
  importFile,
  listTests,
  readRegister,
} from './support/imports';

const MEGABYTE = 1024 * 1024;
const TABLE = [
  ['Asset Id', 'Description', 'Price'],
  ['A1', 'Café urn – 2’', '£1.50'],
];
const formatTable = (delimiter = ',', newline = '\n') =>
  TABLE.map(cells => cells.join(delimiter) + newline).join('');

let runtime;

beforeEach(async () => {
  runtime = await createImportRuntime();
});

afterEach(() => runtime.database.close());

function buildWorkbook(rowsBySheet, { bookType = 'xlsx', date1904 } = {}) {
  const workbook = utils.book_new();
  workbook.Workbook = { WBProps: { date1904 } };
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: 'buffer', bookType });
}

const expectUserMessage = (promise, pattern) =>
  expect(promise).rejects.toMatchObject({
    userMessage: expect.stringMatching(pattern),
  });

test.each([
  ['commas', formatTable(',')],
  ['semicolons', formatTable(';')],
  ['tabs', formatTable('\t')],
  ['CRLF line endings', formatTable(',', '\r\n')],
  ['CR line endings', formatTable(',', '\r')],
  ['mixed line endings', formatTable().replace('\n', '\r\n')],
  ['a UTF-8 byte order mark', `\uFEFF${formatTable()}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${formatTable('\t')}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${formatTable()}`, 'utf16le').swap16()],
  [
    'Windows-1252',
    Buffer.from(
      formatTable().replace('–', '\x96').replace('’', '\x92'),
      'latin1',
    ),
  ],
  [
    'title rows',
    `sep=;\nPAT register, 2023, all sites\nSite;Annex\n\n${formatTable(';')}`,
  ],
  ['blank rows', formatTable(',', '\n\n,,\n')],
  ['empty trailing headers', formatTable().replace('\n', ',,\n')],
  ['a repeated header', formatTable() + TABLE[0].join(',')],
  ['the .xlsx format', buildWorkbook({ Register: TABLE })],
  [
    'a cover sheet',
    buildWorkbook({
      Cover: [['PAT']],
      Empty: [],
      Register: [['Title'], [], ...TABLE],
    }),
  ],
])('reads a file with %s', async (_, content) => {
  expect(await readRegister(runtime, content)).toMatchObject({
    headers: TABLE[0],
    rows: [{ cells: TABLE[1] }],
    unreadableRows: [],
  });
});

describe('text', () => {
  test('numbers each row by the line that it starts on', async () => {
    const { rows } = await readRegister(
      runtime,
      'Title\nID,Notes\nA1,"one\ntwo"\n\nA2,x',
    );
    expect(rows.map(row => row.lineNumber)).toEqual([3, 6]);
  });

  test.each(['A2,"Kettle', 'A2,"24" monitor'])(
    'loses only the line %s',
    async line => {
      const preview = await importFile(runtime, [
        'ID,Description',
        'A1,Fan',
        line,
        'A3,Lamp',
        'A4,"Urn, large"',
      ]);
      expect(preview).toMatchObject({
        newCount: 3,
        skippedRows: [
          {
            lineNumber: 3,
            reason: 'A quotation mark is missing or out of place',
          },
        ],
      });
    },
  );

  test('keeps multi-line cells whole across chunks', async () => {
    const notes = 'line\n'.repeat(50);
    const { rows } = await readRegister(runtime, [
      'ID,Notes',
      ...Array(2000).fill(`A1,"${notes}"`),
    ]);
    expect(rows.map(row => row.cells)).toEqual(Array(2000).fill(['A1', notes]));
  });

  test('stops when cancelled', async () => {
    const controller = new AbortController();
    await expect(
      readRegister(runtime, buildPassLines(10000), {
        signal: controller.signal,
        onProgress: fraction => fraction > 0 && controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('headerKey', () => {
  const readKey = async text => (await readRegister(runtime, text)).headerKey;

  test('is the same for the same headers in another file', async () => {
    expect(await readKey('Ref,Thing\n1,Fan')).toBe(
      await readKey('REF; thing\n2;Urn'),
    );
  });

  test('differs when the columns are in another order', async () => {
    expect(await readKey('Ref,Thing\n1,Fan')).not.toBe(
      await readKey('Thing,Ref\nFan,1'),
    );
  });
});

describe('workbooks', () => {
  const buildNumberCell = (value, format) => ({ t: 'n', v: value, z: format });

  test.each([
    ['a date in any display format', 44958, 'm/d/yy', '2023-02-01'],
    [
      'a date and time',
      44743.395833333336,
      'dd/mm/yyyy hh:mm',
      '2022-07-01 09:30:00',
    ],
    ['a time', 0.75, 'h:mm', '18:00:00'],
    ['an ID with its displayed zeros', 572, '00000', '00572'],
    ['a barcode in full', 5012345678900, 'General', '5012345678900'],
    ['a reading unrounded', 0.104, '0.00', '0.104'],
  ])('reads %s', async (_, value, format, expectedText) => {
    const workbook = buildWorkbook({
      Register: [['ID'], [buildNumberCell(value, format)]],
    });
    expect((await readRegister(runtime, workbook)).rows[0].cells).toEqual([
      expectedText,
    ]);
  });

  test('reads dates in the 1904 system', async () => {
    const workbook = buildWorkbook(
      { Register: [['Date'], [buildNumberCell(43496, 'm/d/yy')]] },
      { date1904: true },
    );
    expect((await readRegister(runtime, workbook)).rows[0].cells).toEqual([
      '2023-02-01',
    ]);
  });

  test('go through the same steps as text', async () => {
    await importFile(
      runtime,
      buildWorkbook({
        Register: [
          ['Asset Id', 'Test Date', 'Notes', 'Pass/Fail', 'Earth'],
          [572, buildNumberCell(44958, 'm/d/yy'), null, 'P', 0.05],
        ],
      }),
    );
    expect(await listTests(runtime)).toMatchObject([
      {
        applianceId: '572',
        testedAt: '2023-02-01T00:00:00.000Z',
        measurements: [{ result: '0.05' }],
      },
    ]);
  });

  test('list a second register sheet as not read', async () => {
    const { skippedRows } = await importFile(
      runtime,
      buildWorkbook({ North: TABLE, South: TABLE }),
    );
    expect(skippedRows).toEqual([
      {
        lineNumber: 1,
        reason: expect.stringContaining('“South” was not read'),
      },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    ['an image', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['a PDF', '%PDF-1.7\n1 0 obj\nendobj'],
    ['a database', 'SQLite format 3\0\n\n'],
    ['a ZIP archive', zipSync({ 'a.txt': new Uint8Array(4) })],
    [
      'an .xls workbook',
      buildWorkbook({ Register: TABLE }, { bookType: 'xls' }),
    ],
    [
      'a truncated workbook',
      buildWorkbook({ Register: TABLE }).subarray(0, 3000),
    ],
  ])('names the accepted formats for %s', (_, content) =>
    expectUserMessage(readRegister(runtime, content), /CSV.+\.xlsx/),
  );

  test.each([
    ['big.csv', 50 * MEGABYTE + 1, /50 MB/],
    ['big.XLSX', 10 * MEGABYTE + 1, /10 MB/],
    ['empty.csv', 0, /empty/],
  ])(
    'refuses %s of %d bytes without copying it',
    async (name, size, pattern) => {
      const pickedFile = { name, size, copyToCache: jest.fn() };
      await expectUserMessage(
        readRegisterFile(runtime, { pickedFile }),
        pattern,
      );
      expect(pickedFile.copyToCache).not.toHaveBeenCalled();
    },
  );

  test('refuses a large workbook whose name and size the picker omits', async () => {
    const path = '/cache/picked/Untitled';
    runtime.simulator.disk.putBytes(
      path,
      new Uint8Array(Buffer.alloc(10 * MEGABYTE + 1, 'PK\x03\x04')),
    );
    const pickedFile = {
      name: 'Untitled',
      size: null,
      copyToCache: async () => path,
    };
    await expectUserMessage(readRegisterFile(runtime, { pickedFile }), /10 MB/);
  });

  test.each(['Asset Id,Description\n', '\n\n'])(
    'refuses %j as having no rows',
    text => expectUserMessage(readRegister(runtime, text), /no rows/),
  );
});

test.each([
  ['read', formatTable()],
  ['refused', '\0'],
])('deletes the cached copy of a file that was %s', async (_, content) => {
  await Promise.allSettled([readRegister(runtime, content)]);
  expect(runtime.simulator.disk.listFilePaths('/cache')).toEqual([]);
});
