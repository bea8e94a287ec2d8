import { fromBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { UserFacingError } from '../../domain/UserFacingError';
import { buildRegister } from '../../formats/register/buildRegister';
import { parseDelimitedText } from '../../formats/register/parseDelimitedText';
import { parseWorkbook } from '../../formats/register/parseWorkbook';
import {
  hasSignature,
  runWithCachedCopy,
  ZIP_SIGNATURE,
} from '../storage/pickedFiles';
import { createProgressReporter } from '../progress';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const TEXT_LIMIT = { noun: 'file', megabytes: 50 };
const WORKBOOK_LIMIT = { noun: 'workbook', megabytes: 10 };
const WORKBOOK_NAME_PATTERN = /\.(xlsx|xlsm|ods)$/i;

function assertSizeWithinLimit(size, { noun, megabytes }) {
  const maxSize = megabytes * BYTES_PER_MEGABYTE;
  if (size > maxSize) {
    throw new UserFacingError(
      `size must be at most ${maxSize} bytes, received ${size}`,
      {
        userMessage: `This ${noun} is larger than ${megabytes} MB. Split it into smaller files and import each one.`,
      },
    );
  }
}

function createFormatError(cause) {
  return new UserFacingError(`Register format is unsupported: ${cause}`, {
    userMessage:
      'Plugmark cannot read this file. Choose a CSV or tab-separated text file, or an Excel workbook (.xlsx) without a password. Save an older .xls workbook as .xlsx first.',
  });
}

async function readBytes(fileSystem, path) {
  return fromBase64(await fileSystem.readBase64(path));
}

async function readText(fileSystem, path) {
  const bytes = await readBytes(fileSystem, path);
  // A byte order mark overrides the label.
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

async function readTextRows(fileSystem, path, reportProgress) {
  const text = await readText(fileSystem, path);
  if (text.includes('\0') || text.startsWith('%PDF')) {
    throw createFormatError('the content is binary');
  }
  await reportProgress(0);
  const chunks = [];
  for (const chunk of parseDelimitedText(text)) {
    chunks.push(chunk);
    await reportProgress(chunk.fraction);
  }
  return {
    rows: chunks.flatMap(chunk => chunk.rows),
    unreadableRows: chunks.flatMap(chunk => chunk.unreadableRows),
  };
}

async function readWorkbookRows(fileSystem, path, reportProgress) {
  const bytes = await readBytes(fileSystem, path);
  await reportProgress(0);
  try {
    return parseWorkbook(bytes);
  } catch (error) {
    throw createFormatError(error.message);
  }
}

/** Reads a picked text file or workbook into a register. Content decides which. */
export async function readRegisterFile(
  { services },
  { pickedFile, onProgress, signal },
) {
  const { fileSystem } = services;
  const { name, size } = pickedFile;
  const reportProgress = createProgressReporter({ onProgress, signal });
  if (size === 0) {
    throw new UserFacingError(`size of ${name} is 0 bytes`, {
      userMessage: 'This file is empty.',
    });
  }
  assertSizeWithinLimit(
    size,
    WORKBOOK_NAME_PATTERN.test(name) ? WORKBOOK_LIMIT : TEXT_LIMIT,
  );

  return runWithCachedCopy(services, pickedFile, async path => {
    const isWorkbook = await hasSignature(fileSystem, path, ZIP_SIGNATURE);
    // The picker may have given no size, or a misleading name.
    assertSizeWithinLimit(
      await fileSystem.getFileSize(path),
      isWorkbook ? WORKBOOK_LIMIT : TEXT_LIMIT,
    );
    const readRows = isWorkbook ? readWorkbookRows : readTextRows;
    const table = await readRows(fileSystem, path, reportProgress);
    await reportProgress(1);
    // Immer would walk every row of a result that is not already frozen.
    return Object.freeze({ fileName: name, ...buildRegister(table) });
  });
}
